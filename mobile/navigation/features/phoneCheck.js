import { PhoneCheckScreen } from '../../screens/phoneCheck/PhoneCheckScreen.js';

export const screens = { PhoneCheck: { component: PhoneCheckScreen } };
