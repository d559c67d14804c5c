import { screen } from '@testing-library/react-native';
import { lostReply, refusal } from '../../../test/doubles/memoryServer.js';
import { happen, tap, type, wait } from '../../../test/doubles/renderApp.js';
import { renderDelivery, sees, tapInTurn } from '../../../test/doubles/renderDelivery.js';
import { aNotification } from '../../../test/doubles/supportRecords.js';

const stepsOn = (server) => server.callsTo('takeStep').map(({ body }) => body);

test('a double tap takes one step, and does not start the next', async () => {
  const { server, services } = await renderDelivery();
  await tapInTurn('I’m at the store');
  await tap('Take pickup photo');
  expect(server.order.status).toBe('at_store');

  await tapInTurn('Take pickup photo');
  await happen(() => [1, 2].map(() => services.delivery.takeStep({ status: 'at_customer' })));
  expect(stepsOn(server).map(({ status }) => status)).toEqual(['at_store', 'picked_up', 'at_customer']);
});

test('another amount, in Arabic digits, needs a note, and its shortfall is shown', async () => {
  const { server, phone } = await renderDelivery({ status: 'at_customer' });
  await tapInTurn('Take drop-off photo');
  expect(screen.getByLabelText('Cash you collected')).toHaveDisplayValue('250');
  await type('Cash you collected', '1.250');
  await tapInTurn('Confirm delivery');
  sees(/thousands or piastres/);
  await type('Cash you collected', '٢٣٠٫٥ ج');
  await tapInTurn('Confirm delivery');
  sees(/Add a note that says why/);
  sees(/The missing 19.50\sEGP is held/);
  expect(stepsOn(server)).toEqual([]);

  await type('Why is it different?', 'No change');
  await tapInTurn('Confirm delivery');
  expect(stepsOn(server)).toMatchObject([{ status: 'delivered', cashEgp: 230.5, note: 'No change' }]);
  sees('−19.50 EGP');
  sees('−14 EGP');
  expect(phone.files.size).toBe(0);
});

test('the screen of a finished order is not repeated by a notification', async () => {
  const { server, phone } = await renderDelivery({ status: 'at_customer' });
  const notify = () =>
    happen(() => server.socket.push('notification', aNotification({ link: { to: 'trip', id: server.order.id } })));
  await tapInTurn('Take drop-off photo', 'Confirm delivery');
  await notify();
  expect(phone.notifications.size).toBe(0);

  await tapInTurn('Done');
  await notify();
  expect(phone.notifications.size).toBe(1);
});

test('an upload that is cut resumes five minutes later, with no retake and the time of the tap', async () => {
  const { server } = await renderDelivery({ status: 'at_customer' });
  server.on('uploadPhoto', () => Promise.reject(lostReply()));
  await tapInTurn('Take drop-off photo', 'Confirm delivery');
  const tappedAt = Date.now();
  await wait(300_000);
  sees(/You are paid as soon as it reaches us/);

  server.on('uploadPhoto', ({ file }) => ({ fileKey: file.name }));
  await wait(30_000);
  sees('Your pay is in your wallet.');
  expect(stepsOn(server)).toMatchObject([{ fileKey: server.callsTo('uploadPhoto')[0].file.name }]);
  expect(Math.abs(stepsOn(server)[0].occurredAt - tappedAt)).toBeLessThan(100);
});

test('a cold start with no signal has the address, the phone, the cash and the step', async () => {
  const { setSignal, restart } = await renderDelivery();
  await happen(() => setSignal(false));
  await tapInTurn('I’m at the store', 'Take pickup photo');
  await restart();
  ['Go to the customer', '4 Road 233, Degla', '011 1222 3334', '250 EGP', 'Waiting to upload'].forEach(sees);
});

describe('when the system kills the app behind the camera', () => {
  async function killed(pendingPhoto) {
    const { phone, restart } = await renderDelivery({ status: 'at_store' });
    jest.spyOn(phone.adapters.camera, 'capture').mockReturnValueOnce(new Promise(() => {}));
    await tapInTurn('Take pickup photo');
    phone.pendingPhoto = pendingPhoto;
    return restart();
  }

  test('the photo is recovered at the same step', async () => {
    const { server } = await killed({ uri: 'file:///cache/pending.jpg' });
    await tapInTurn('Confirm pickup');
    expect(server.order).toMatchObject({ status: 'picked_up', pickupPhotoKey: expect.any(String) });
  });

  test('a photo that was lost is asked for again', async () => {
    const { server } = await killed(null);
    sees(/closed before the photo was saved/);
    await tapInTurn('Take pickup photo');
    expect(server.order.status).toBe('picked_up');
  });
});

test('a step that cannot be saved says so, stays where it was, and keeps its photo', async () => {
  const { phone, server } = await renderDelivery({ status: 'at_store' });
  const full = jest.spyOn(phone.adapters.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await tapInTurn('Take pickup photo');
  sees('That was not saved');
  expect(stepsOn(server)).toEqual([]);

  full.mockRestore();
  await tapInTurn('OK', 'Check photo and confirm', 'Confirm pickup');
  expect(server.order.status).toBe('picked_up');
});

test("a refused step shows the server's message, and can be tried again or taken back", async () => {
  const { server } = await renderDelivery();
  server.on('takeStep', () => Promise.reject(refusal('step_out_of_order')));
  await tapInTurn('I’m at the store', 'Take pickup photo', 'Try again');
  sees('That is not the next step of this order.');
  expect(stepsOn(server).map(({ status }) => status)).toEqual(['at_store', 'at_store']);

  await tapInTurn('Remove', 'Yes, remove it');
  sees('Go to the store');
  expect(screen.queryByText('Your steps')).toBeNull();
});

test('ticked items outlast a restart', async () => {
  const { restart } = await renderDelivery({ status: 'at_store' });
  await tap(/Large koshary/, 'checkbox');
  await restart();
  sees('Checked 1 of 1');
});

test('the change is worked out from a likely sum or a typed one', async () => {
  await renderDelivery({ status: 'at_customer', cashToCollectEgp: 237.5 });
  await tapInTurn('Take drop-off photo');
  await tap('300', 'radio');
  sees('62.50 EGP');
  await tap('Other', 'radio');
  await type('Amount handed over', '٢٢٠');
  sees('Still to pay');
  sees('17.50 EGP');
});
