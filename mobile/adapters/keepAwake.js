import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'working';

// Android rejects both calls once its activity is gone, and then there is no screen to keep awake.
const ignoreMissingActivity = () => {};

export const keepAwake = {
  /** The library flags a window only when it holds no tag, and it keeps the tag of a window that has been destroyed. */
  on: () => Promise.all([keepAwake.off(), activateKeepAwakeAsync(TAG).catch(ignoreMissingActivity)]),
  off: () => deactivateKeepAwake(TAG).catch(ignoreMissingActivity),
};
