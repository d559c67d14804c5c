import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../components/shell/TabBar.js';
import { tabs } from './declared.js';

const ICONS = { Home: 'home', Shifts: 'calendar', Wallet: 'wallet', Account: 'person' };
const Tab = createBottomTabNavigator();

export function Tabs() {
  const { t } = useTranslation('shell');
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.entries(ICONS).map(([name, icon]) => (
        <Tab.Screen key={name} name={name} component={tabs[name]} options={{ icon, title: t(`tabs.${name}`) }} />
      ))}
    </Tab.Navigator>
  );
}
