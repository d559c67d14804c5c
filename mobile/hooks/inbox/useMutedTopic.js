import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { useIsOnScreen } from '../useIsOnScreen.js';

/** While the caller's screen is in front, notifications that lead to `topic` would only repeat it, and are not shown. */
export function useMutedTopic(topic) {
  const { notifier } = useServices();
  const isOnScreen = useIsOnScreen();
  useEffect(() => (isOnScreen ? notifier.mute(topic) : undefined), [isOnScreen, notifier, topic]);
}
