import { randomUUID } from 'node:crypto';
import { aCaptain } from '../../../test/doubles/records.js';
import { elapse, startServices } from '../../../test/doubles/startServices.js';

test('on a shared phone each captain keeps their own choices, even one that was made with no signal', async () => {
  const { services, server, setSignal } = await startServices();
  const { preferences, session } = services;
  const first = server.state.captain;

  async function handTo(captain) {
    await session.signOut();
    setSignal(true);
    server.state = { ...server.state, captain };
    await session.signIn({ captain, ...server.tokens() });
    await elapse(5000);
  }

  setSignal(false);
  await preferences.choose({ theme: 'light' });
  await handTo(aCaptain({ id: randomUUID() }));
  expect(preferences.store.getState()).toEqual({ language: 'en', theme: 'system' });
  await preferences.choose({ language: 'ar', theme: 'dark' });
  await elapse();
  expect(server.state.captain).toMatchObject({ language: 'ar', theme: 'dark' });

  await handTo(first);
  expect(preferences.store.getState()).toEqual({ language: 'en', theme: 'light' });
  expect(server.state.captain).toMatchObject({ id: first.id, language: 'en', theme: 'light' });
});

test("changing the phone's own language while signed in changes the app's and the account's", async () => {
  const { services, server, phone } = await startServices();
  await services.stop();
  phone.adapters.settings.deviceLanguage = 'ar';
  const restarted = await startServices({ phone, server });
  expect([restarted.services.preferences.store.getState().language, server.state.captain.language]).toEqual([
    'ar',
    'ar',
  ]);
});
