import { AreaPickerScreen } from '../../screens/areas/AreaPickerScreen.js';
import { DocumentsScreen } from '../../screens/documents/DocumentsScreen.js';
import { ProfileScreen } from '../../screens/signup/ProfileScreen.js';
import { TermsScreen } from '../../screens/signup/TermsScreen.js';
import { SIGNED_IN } from '../stages.js';

export { NewTermsNotice as Overlay } from '../../components/signup/NewTermsNotice.js';

export const screens = {
  Terms: { component: TermsScreen, stages: SIGNED_IN },
  Profile: { component: ProfileScreen, stages: ['profile', 'documents'] },
  AreaPicker: { component: AreaPickerScreen, stages: SIGNED_IN },
  Documents: { component: DocumentsScreen, stages: ['documents', 'working'] },
};

export const links = { documents: () => ({ screen: 'Documents' }) };
