import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { createCamera } from './camera.js';
import { findCapture } from './files.js';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));

const targetBytes = 230 * 1024;
const taken = (width, height) => ({ canceled: false, assets: [{ uri: 'original', width, height }] });

/** A camera whose JPEGs come out at these sizes in kilobytes, one after another. */
function cameraGiving(...sizes) {
  const seen = { resized: [], discarded: [], unreleased: 0 };
  const hold = (methods) => {
    seen.unreleased += 1;
    return { ...methods, release: () => (seen.unreleased -= 1) };
  };
  async function saveAsync({ format }) {
    const kilobytes = sizes.shift();
    if (!kilobytes) throw new Error('No space left on device');
    return { uri: `${kilobytes}.${format}`, base64: btoa('x'.repeat(kilobytes * 1024)) };
  }
  ImageManipulator.manipulate = () =>
    hold({ resize: (size) => seen.resized.push(size), renderAsync: async () => hold({ saveAsync }) });
  return { seen, camera: createCamera({ discard: (uri) => seen.discarded.push(uri), findCapture }) };
}

test('shrinks the long edge, and frees the original and its bitmaps', async () => {
  launchCameraAsync.mockResolvedValue(taken(3000, 4000));
  const { camera, seen } = cameraGiving(180);

  expect(await camera.capture({ facing: 'front', targetBytes })).toEqual({ uri: '180.jpeg' });
  expect(launchCameraAsync).toHaveBeenLastCalledWith({ mediaTypes: ['images'], cameraType: 'front' });
  expect(seen).toEqual({ resized: [{ height: 1280 }], discarded: ['original'], unreleased: 0 });
});

test('compresses a grainy photo harder until it is small', async () => {
  launchCameraAsync.mockResolvedValue(taken(4000, 3000));
  const { camera, seen } = cameraGiving(1100, 480, 210);

  expect(await camera.capture({ targetBytes })).toEqual({ uri: '210.jpeg' });
  expect(seen.discarded).toEqual(['1100.jpeg', '480.jpeg', 'original']);
});

test.each([
  ['does not enlarge a small photo', taken(640, 480), []],
  ['shrinks a photo of unknown size', taken(0, 0), [{ width: 1280 }]],
])('%s', async (_name, result, resized) => {
  launchCameraAsync.mockResolvedValue(result);
  const { camera, seen } = cameraGiving(90);
  await camera.capture({ targetBytes });
  expect(seen.resized).toEqual(resized);
});

test('a photo that cannot be saved is an error, and its bitmaps are still freed', async () => {
  launchCameraAsync.mockResolvedValue(taken(4000, 3000));
  const { camera, seen } = cameraGiving();
  await expect(camera.capture({ targetBytes })).rejects.toThrow('No space');
  expect(seen.unreleased).toBe(0);
});

test('a screenshot that is chosen is shrunk to a JPEG too', async () => {
  launchImageLibraryAsync.mockResolvedValue(taken(1080, 2400));
  const { camera, seen } = cameraGiving(90);
  expect(await camera.choose({ targetBytes })).toEqual({ uri: '90.jpeg' });
  expect(seen.resized).toEqual([{ height: 1280 }]);
});

test('a cancelled capture gives nothing', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await cameraGiving().camera.capture({ targetBytes })).toBeNull();
});

test.each([
  ['the photo', taken(4000, 3000), { uri: '200.jpeg' }],
  ['nothing if the camera failed', { code: 'ERR_FAILED', message: 'Failed' }, null],
  ['nothing if none was taken', null, null],
])('after the app was killed behind the camera, recovers %s', async (_name, pending, photo) => {
  getPendingResultAsync.mockResolvedValue(pending);
  expect(await cameraGiving(200).camera.recover({ targetBytes })).toEqual(photo);
});

test('with no pending result, it recovers the newest file that the camera wrote since it opened', async () => {
  const captures = new Directory(Paths.cache, 'ImagePicker');
  captures.create();
  const times = { 'older.jpg': 1000, 'first.jpg': 61_000, 'retaken.jpg': 70_000, 'empty.jpg': 80_000 };
  for (const name of Object.keys(times)) new File(captures, name).write(name === 'empty.jpg' ? '' : 'picture');
  jest.spyOn(Object.getPrototypeOf(File.prototype), 'lastModified', 'get').mockImplementation(function () {
    return times[this.name];
  });
  getPendingResultAsync.mockResolvedValue(null);

  const { camera, seen } = cameraGiving(200);
  expect(await camera.recover({ targetBytes, openedAt: 75_000 })).toBeNull();
  expect(await camera.recover({ targetBytes, openedAt: 60_000 })).toEqual({ uri: '200.jpeg' });
  expect(seen.discarded).toEqual([new File(captures, 'retaken.jpg').uri]);
});

test.each([
  ['java.lang.IllegalStateException: Attempting to launch an unregistered ActivityResultLauncher with contract', true],
  ['Failed to resolve activity to handle the intent', false],
])('knows whether "%s" needs a reload', async (message, isStuck) => {
  launchCameraAsync.mockRejectedValue(new Error(message));
  await expect(cameraGiving().camera.capture({ targetBytes })).rejects.toMatchObject({ isStuck });
});
