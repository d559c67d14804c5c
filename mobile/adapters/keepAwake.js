import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'working';

// Android rejects both calls once its activity is gone, and then there is no screen to keep awake.
const ignoreMissingActivity = () => {};

export const keepAwake = {
  on: () => activateKeepAwakeAsync(TAG).catch(ignoreMissingActivity),
  off: () => deactivateKeepAwake(TAG).catch(ignoreMissingActivity),
};
