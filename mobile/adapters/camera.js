import { CameraType, getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';
import { compressPhoto } from './compressPhoto.js';

/** `discard(uri)` frees a picture that is no longer needed: a day's full-size originals would fill a small phone. */
export function createCamera({ discard }) {
  // A cancelled capture has no assets, and neither has a pending result that holds an error.
  const photoOf = (result, targetBytes) =>
    result?.assets?.[0] ? compressPhoto(result.assets[0], targetBytes, discard) : null;

  return {
    async capture({ facing, targetBytes }) {
      const cameraType = facing === 'front' ? CameraType.front : CameraType.back;
      return photoOf(await launchCameraAsync({ mediaTypes: ['images'], cameraType }), targetBytes);
    },

    /** The photo that was being taken when Android killed the app behind the camera. */
    recover: async ({ targetBytes }) => photoOf(await getPendingResultAsync(), targetBytes),
  };
}
