import { App } from '@sekka/mobile/App.js';
import { render } from '@testing-library/react-native';
import { createFakePhone } from './fakePhone.js';
import { happen, wait } from './renderApp.js';
import { buildServices, signInOn } from './startServices.js';

const FIX_MS = 10_000;
const AWAKE_SHARE = 0.25;
const never = () => new Promise(() => {});

/** The whole app on an Android phone that sleeps, destroys activities and kills processes when a test tells it to. */
export async function startHostilePhone(server) {
  const phone = signInOn(createFakePhone({ platform: 'android' }), server);
  const { keep } = phone.adapters.files;
  // A copy of a kept photo holds the same picture.
  phone.adapters.files.keep = (uri) => keep(phone.files.get(uri.split('/').at(-1)) ?? uri);
  const timerNow = performance.now.bind(performance);
  let awakeWhileLockedMs = 0;
  let running, view;
  jest.spyOn(performance, 'now').mockImplementation(() => timerNow() + awakeWhileLockedMs);

  /** From the instant that the process dies, nothing of it reaches the storage or the server. */
  function startProcess() {
    const started = { isAlive: true };
    const whileAlive =
      (work) =>
      (...values) =>
        started.isAlive ? work(...values) : Promise.reject(new Error('The process is dead'));
    const mortal = (adapter) =>
      Object.fromEntries(Object.entries(adapter).map(([name, work]) => [name, whileAlive(work)]));
    const { files, storage } = phone.adapters;
    const { services } = buildServices({
      phone: { adapters: { ...phone.adapters, files: mortal(files), storage: mortal(storage) } },
      server: { ...server, http: whileAlive(server.http) },
    });
    return Object.assign(started, { services });
  }

  const android = {
    phone,
    services: () => running.services,

    setSignal: (hasSignal) =>
      happen(() => {
        server.reachable = hasSignal;
        if (!hasSignal) server.socket.drop();
        phone.reportNetwork(hasSignal);
      }),

    /** The captain comes back to the app, for which Android makes whatever it had destroyed. */
    async open() {
      running ??= startProcess();
      await happen(() => phone.setOnScreen(true));
      view ??= render(<App services={running.services} />);
      await happen();
    },

    /** No timer fires, the monotonic clock runs slow, and each fix comes 20 seconds late. */
    async lock(ms) {
      await happen(() => phone.setOnScreen(false));
      for (let slept = 0; slept < ms; slept += FIX_MS) {
        jest.setSystemTime(Date.now() + FIX_MS);
        awakeWhileLockedMs += FIX_MS * AWAKE_SHARE;
        await happen(() => phone.gps?.onPosition({ ...phone.position, takenAt: Date.now() - 2 * FIX_MS }));
      }
    },

    async destroyActivity() {
      await happen(() => phone.setOnScreen(false));
      view = void view?.unmount();
    },

    async kill() {
      running.isAlive = false;
      view = void view?.unmount();
      await running.services.stop();
      running = null;
    },

    /**
     * Opens the camera with `openCamera()`, and takes the picture `uri`. Meanwhile `fate` befalls the app: 'nothing',
     * 'destroyActivity', 'kill', or 'stuck', a capture that never settles.
     */
    async photograph(openCamera, uri, fate) {
      let settle;
      phone.adapters.camera.capture = fate === 'stuck' ? never : () => new Promise((resolve) => (settle = resolve));
      await openCamera();
      await happen(() => phone.setOnScreen(false));
      phone.pendingPhoto = { uri };
      await android[fate === 'stuck' ? 'destroyActivity' : fate]?.();
      await android.open();
      if (['nothing', 'destroyActivity'].includes(fate)) await happen(() => settle({ uri }));
      if (fate === 'stuck') await android.awaitReload();
      phone.pendingPhoto = null;
    },

    async awaitReload() {
      const { reloads } = phone;
      await wait(10_000);
      expect(phone.reloads).toBe(reloads + 1);
      await android.kill();
      await android.open();
    },
  };

  await android.open();
  return android;
}
