import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

function watchKeyboard(onChange) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((event) => Keyboard.addListener(event, onChange));
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** On a small phone, or above the keyboard, a page gives up its picture to keep its words and fields in view. */
export function useIsShortScreen() {
  const hasKeyboard = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  return useWindowDimensions().height < 700 || hasKeyboard;
}
