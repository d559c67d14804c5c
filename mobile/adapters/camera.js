import { CameraType, getPendingResultAsync, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { compressPhoto } from './compressPhoto.js';

/** Expo drops its launcher when Android makes the activity anew, and only a reload is sure to bring it back. */
function markIfStuck(error) {
  throw Object.assign(error, { isStuck: /unregistered ActivityResultLauncher/.test(error.message) });
}

/**
 * `discard(uri)` frees a picture that is no longer needed: a day's full-size originals would fill a small phone.
 * `findCapture(since)` gives the newest picture that the camera has written since then, if there is one.
 */
export function createCamera({ discard, findCapture }) {
  const compressed = (original, targetBytes) => (original ? compressPhoto(original, targetBytes, discard) : null);

  return {
    /** Gives null if the captain cancelled. An error with `isStuck` says that the app must be reloaded. */
    async capture({ facing, targetBytes }) {
      const cameraType = facing === 'front' ? CameraType.front : CameraType.back;
      const { assets } = await launchCameraAsync({ mediaTypes: ['images'], cameraType }).catch(markIfStuck);
      return compressed(assets?.[0], targetBytes);
    },

    /** As `capture`, for a picture that is already on the phone. The system's picker needs no permission, and gives a copy. */
    async choose({ targetBytes }) {
      const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] }).catch(markIfStuck);
      return compressed(assets?.[0], targetBytes);
    },

    /**
     * The photo that was being taken when Android killed the app behind the camera. The picker's pending result does not
     * outlive the process, but the file that the camera wrote does.
     */
    async recover({ targetBytes, openedAt }) {
      const pending = await getPendingResultAsync();
      return compressed(pending?.assets?.[0] ?? findCapture(openedAt), targetBytes);
    },
  };
}
