import { HomeScreen } from '../../screens/home/HomeScreen.js';

export const tabs = { Home: HomeScreen };

export const links = { home: () => ({ screen: 'Home' }), areas: () => ({ screen: 'AreaPicker' }) };
