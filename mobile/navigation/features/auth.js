import { PhoneScreen } from '../../screens/auth/PhoneScreen.js';
import { VerifyScreen } from '../../screens/auth/VerifyScreen.js';
import { SIGNED_OUT } from '../stages.js';

export const screens = {
  Phone: { component: PhoneScreen, stages: SIGNED_OUT },
  Verify: { component: VerifyScreen, stages: SIGNED_OUT },
};
