import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

export function readSettings() {
  const { version, extra } = Constants.expoConfig;
  return {
    apiUrl: extra.apiUrl,
    mapboxToken: extra.mapboxToken,
    appVersion: version,
    platform: Platform.OS,
    deviceLanguage: getLocales()[0].languageCode,
  };
}
