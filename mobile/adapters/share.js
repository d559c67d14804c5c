import { Share } from 'react-native';

export const share = (message) => Share.share({ message });
