import { Linking } from 'react-native';

/** `canOpenURL` says no for installed apps that the manifest does not list, so just try: a real failure rejects. */
export const links = { open: async (url) => void (await Linking.openURL(url)) };
