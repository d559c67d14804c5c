import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { fontFiles } from '../assets/fonts.js';

/** True once text can be drawn. If the fonts fail to load, the system's own stand in and the app still opens. */
export function useAppFonts() {
  const [loaded, error] = useFonts({ ...fontFiles, ...Ionicons.font });
  return loaded || Boolean(error);
}
