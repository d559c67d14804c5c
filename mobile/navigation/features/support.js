import { ChatScreen } from '../../screens/support/ChatScreen.js';
import { ReportProblemScreen } from '../../screens/support/ReportProblemScreen.js';
import { SIGNED_IN } from '../stages.js';

export { ReportResumer as Overlay } from '../../components/support/ReportResumer.js';

export const screens = {
  Chat: { component: ChatScreen, stages: SIGNED_IN },
  ReportProblem: { component: ReportProblemScreen },
};

export const links = { chat: () => ({ screen: 'Chat' }) };
