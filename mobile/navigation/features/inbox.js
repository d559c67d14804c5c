import { InboxScreen } from '../../screens/inbox/InboxScreen.js';
import { SIGNED_IN } from '../stages.js';

export { NotificationOpener as Overlay } from '../../components/inbox/NotificationOpener.js';

export const screens = { Inbox: { component: InboxScreen, stages: SIGNED_IN } };

export const links = { inbox: () => ({ screen: 'Inbox' }) };
