import { createCamera } from '@sekka/mobile/adapters/camera.js';
import { compressPhoto } from '@sekka/mobile/adapters/compressPhoto.js';
import { phone } from '../phone.js';
import { drawSamplePhoto } from '../samplePhotos/drawSamplePhoto.js';

const discard = (uri) => URL.revokeObjectURL(uri);

// In a browser the real camera opens a file chooser.
const chooser = createCamera({ discard });

function sceneFor(facing) {
  const { captain, order } = phone.get();
  if (facing === 'front') return 'portrait';
  if (!order) return captain?.status === 'approved' ? 'doorstep' : 'document';
  return ['accepted', 'at_store', 'returning'].includes(order.status) ? 'counter' : 'doorstep';
}

async function takeSample(scene, targetBytes) {
  const photo = { number: (phone.get().photos.at(-1)?.number ?? 0) + 1, scene };
  phone.record('photos', photo);
  return compressPhoto(await drawSamplePhoto(photo), targetBytes, discard);
}

const MODES = {
  sample: ({ facing, targetBytes }) => takeSample(sceneFor(facing), targetBytes),
  chooser: chooser.capture,
  cancel: async () => null,
  killed({ facing }) {
    phone.set({ camera: 'sample', photoToRecover: sceneFor(facing) });
    return new Promise(() => {});
  },
  stuck(options) {
    phone.set({ hasActivity: false });
    setTimeout(() => phone.set({ onScreen: true }), 300);
    return MODES.killed(options);
  },
};

export const camera = {
  capture: (options) => MODES[phone.get().camera](options),
  choose: chooser.choose,

  async recover({ targetBytes }) {
    const scene = phone.get().photoToRecover;
    phone.set({ photoToRecover: null });
    return scene && takeSample(scene, targetBytes);
  },
};
