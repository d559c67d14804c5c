import { elapse, startServices } from '../../../test/doubles/startServices.js';

async function behindCamera(capture, device) {
  const app = await startServices({ device });
  app.phone.adapters.camera.capture = capture;
  app.services.photos.take('pickup').catch(() => {});
  await elapse();
  return app;
}

const never = () => new Promise(() => {});

test('a capture that never answers reloads the app, which then has the photo', async () => {
  const { phone, server } = await behindCamera(never, { platform: 'android' });
  const openedAt = Date.now();
  phone.setOnScreen(false);
  await elapse(60_000);
  expect(phone.reloads).toBe(0);
  phone.setOnScreen(true);
  await elapse(10_000);
  expect(phone.reloads).toBe(1);

  phone.adapters.camera.recover = jest.fn(async () => ({ uri: 'file:///cache/taken.jpg' }));
  const { services } = await startServices({ phone, server });
  expect(phone.adapters.camera.recover.mock.lastCall[0]).toMatchObject({ openedAt });
  expect(phone.files.get(services.photos.store.getState().drafts.pickup.name)).toBe('file:///cache/taken.jpg');
});

test('a camera that has lost its launcher reloads the app', async () => {
  const { phone } = await behindCamera(() => Promise.reject(Object.assign(new Error('Stuck'), { isStuck: true })));
  expect(phone.reloads).toBe(1);
});

test.each([
  ['a slow capture', () => new Promise((resolve) => setTimeout(resolve, 5000, null)), 'android'],
  ["a return to an iPhone's open camera", never, 'ios'],
])('%s causes no reload', async (_, capture, platform) => {
  const { phone } = await behindCamera(capture, { platform });
  phone.setOnScreen(false);
  phone.setOnScreen(true);
  await elapse(60_000);
  expect(phone.reloads).toBe(0);
});
