import { createServices } from '@sekka/mobile/services/createServices.js';
import { packSession, SESSION_KEY } from '@sekka/mobile/services/account/savedSession.js';
import { createFakePhone } from './fakePhone.js';
import { createMemoryServer } from './memoryServer.js';

const running = new Set();

afterEach(async () => {
  await Promise.all([...running].map((services) => services.stop()));
  running.clear();
});

/** Lets what is under way finish, and moves Jest's timers on by `ms`. */
export const elapse = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

export function signInOn(phone, server) {
  phone.secrets.set(SESSION_KEY, packSession({ captainId: server.state.captain.id, ...server.tokens() }));
  return phone;
}

/**
 * The app's real services on a fake phone and the in-memory server, signed in unless told otherwise.
 * `captain`, `state`, `config` and `handlers` go to the server, and `device` to the phone.
 * Give the `phone` and `server` of an earlier call to start the app again on them.
 */
export function buildServices({ signedIn = true, device, phone: usedPhone, server: usedServer, ...script } = {}) {
  const server = usedServer ?? createMemoryServer(script);
  const phone = usedPhone ?? createFakePhone({ platform: process.env.EXPO_OS, ...device });
  if (signedIn && !usedPhone) signInOn(phone, server);
  const services = createServices({ ...phone.adapters, http: server.http, openSocket: server.socket.openSocket });
  running.add(services);

  /** Takes the signal away or gives it back, and has the system say so. */
  function setSignal(hasSignal) {
    server.reachable = hasSignal;
    if (!hasSignal) server.socket.drop();
    phone.reportNetwork(hasSignal);
  }

  return { services, server, phone, setSignal };
}

export async function startServices(options) {
  const app = buildServices(options);
  await app.services.start();
  await elapse();
  return app;
}
