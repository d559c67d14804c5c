import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** Whether the caller's screen is the one in front. Unlike `useIsFocused`, it also serves overlays, which always are. */
export function useIsOnScreen() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange) => {
      const removers = ['focus', 'blur'].map((event) => navigation?.addListener(event, onChange));
      return () => removers.forEach((remove) => remove?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
