import { AccountScreen } from '../../screens/account/AccountScreen.js';
import { RecordScreen } from '../../screens/account/RecordScreen.js';
import { SettingsScreen } from '../../screens/account/SettingsScreen.js';
import { SIGNED_IN } from '../stages.js';

export const tabs = { Account: AccountScreen };

export const screens = {
  Record: { component: RecordScreen },
  Settings: { component: SettingsScreen, stages: SIGNED_IN },
};

export const links = { account: () => ({ screen: 'Account' }) };
