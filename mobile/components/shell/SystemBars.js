import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useTheme } from '../../context/ThemeContext.js';

/** The status bar, and the window behind the app, follow the app's theme rather than the phone's. */
export function SystemBars() {
  const { colors, dark } = useTheme();
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors.page]);
  return <StatusBar style={dark ? 'light' : 'dark'} />;
}
