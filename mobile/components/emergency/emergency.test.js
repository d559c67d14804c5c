import { screen } from '@testing-library/react-native';
import { happen, renderApp, tap, wait } from '../../../test/doubles/renderApp.js';
import { aTicket } from '../../../test/doubles/supportRecords.js';

const SENT = 'Your alert has reached us';

async function openSheet(availability = 'online') {
  const app = await renderApp({ captain: { availability }, handlers: { raiseEmergency: () => aTicket() } });
  await tap('Emergency');
  return app;
}

async function alert() {
  await tap('Alert Sekka');
  await tap('Yes, I need help');
}

test('nothing is sent or dialled until the captain says yes', async () => {
  const { server, phone } = await openSheet();
  await tap('Alert Sekka');
  await tap('Cancel');
  expect([server.callsTo('raiseEmergency'), phone.opened]).toEqual([[], []]);

  await alert();
  expect(server.callsTo('raiseEmergency')).toMatchObject([{ body: { position: phone.position } }]);
  expect(screen.getByText(SENT)).toBeOnTheScreen();
});

test('an alert does not wait behind a photo that is stuck', async () => {
  const { server, services } = await openSheet();
  server.on('uploadPhoto', () => new Promise(() => {}));
  await happen(() => services.tickets.report({ category: 'accident', note: '' }, { about: {}, photoUri: 'file:///a' }));
  await alert();
  expect(server.callsTo('uploadPhoto')).toHaveLength(1);
  expect(screen.getByText(SENT)).toBeOnTheScreen();
});

test('a full phone still sends it, and says so plainly when it has no signal either', async () => {
  const { phone, setSignal } = await openSheet();
  phone.adapters.storage.setItem = () => Promise.reject(new Error('The disk is full'));
  await happen(() => setSignal(false));
  await alert();
  expect(screen.getByText('The alert was not sent')).toBeOnTheScreen();

  await tap('OK');
  await happen(() => setSignal(true));
  await alert();
  expect(screen.getByText(SENT)).toBeOnTheScreen();
});

test('an offline captain is told that no position goes, and an old alert stops showing as sent', async () => {
  const { server, phone } = await openSheet('offline');
  expect(screen.getByText(/they will not see where you are/)).toBeOnTheScreen();
  await alert();
  expect([server.callsTo('raiseEmergency')[0].body.position, phone.gps]).toEqual([undefined, null]);

  await wait(16 * 60_000);
  expect(screen.queryByText(SENT)).toBeNull();
});

test('with the GPS off, the alert says how old its position is, and the sheet does not promise one', async () => {
  const { server, phone, services } = await openSheet();
  const { fixedAt } = services.location.store.getState();
  await happen(() => phone.gps.onError({ code: 'gps_off' }));
  await wait(600_000);
  expect(screen.getByText(/cannot say exactly where you are/)).toBeOnTheScreen();
  await alert();
  const { positionAt, occurredAt } = server.callsTo('raiseEmergency')[0].body;
  expect([positionAt.getTime(), occurredAt - positionAt >= 600_000]).toEqual([Math.floor(fixedAt), true]);
});
