import { impactAsync, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { ignore } from './ignore.js';

// A phone that cannot vibrate rejects.
const notify = (type) => () => void notificationAsync(type).catch(ignore);

export const haptics = {
  success: notify(NotificationFeedbackType.Success),
  warning: notify(NotificationFeedbackType.Warning),
  error: notify(NotificationFeedbackType.Error),
  tick: () => void impactAsync().catch(ignore),
};
