import { needsPhoto } from '@sekka/core/rules/orders/orderSteps.js';
import { fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { startHostilePhone } from '../test/doubles/hostilePhone.js';
import { serverWithOrder } from '../test/doubles/orderServer.js';
import { anOffer, anOrder } from '../test/doubles/records.js';
import { happen, wait } from '../test/doubles/renderApp.js';

const STEPS = ['at_store', 'picked_up', 'at_customer', 'delivered'];

const luck = fc.record({
  hasSignal: fc.constantFrom(true, true, false),
  onTheWay: fc.constantFrom('nothing', 'nothing', 'lock', 'destroyActivity', 'kill'),
  behindCamera: fc.constantFrom('nothing', 'destroyActivity', 'kill', 'stuck'),
});
const DAY = fc.sample(fc.tuple(...STEPS.map(() => luck)), { numRuns: 20, seed: 14 });

test('a day of 20 orders on a hostile phone loses no offer, no step and no photo', async () => {
  const server = serverWithOrder({ status: 'delivered' });
  const android = await startHostilePhone(server);
  const { phone } = android;
  const pictures = new Map();
  server.on('uploadPhoto', ({ file }) => pictures.set(file.name, phone.files.get(file.name)) && { fileKey: file.name });

  const wordsOf = (key) => android.services().i18n.t(key);
  const button = (key) => screen.queryByText(wordsOf(key));
  async function press(key) {
    await wait(1000);
    await happen(() => fireEvent.press(screen.getByText(wordsOf(key))));
  }

  /** The offer comes to a locked phone whose view is gone and whose socket has dropped. */
  async function acceptOffer() {
    await android.destroyActivity();
    server.socket.drop();
    await android.lock(20_000);
    const offer = anOffer();
    server.order = anOrder({ id: offer.orderId });
    server.on('answerOffer', () => ({ ...offer, response: 'accepted', order: server.setOrder({}) }));
    await happen(() => server.socket.push('offer', offer));
    expect(phone.notifications.get(offer.id)).toMatchObject({ offer: true });
    await android.open();
    await press('offer:accept');
    return offer.orderId;
  }

  async function takeStep(orderId, status, { hasSignal, onTheWay, behindCamera }) {
    await android.setSignal(hasSignal);
    await android[onTheWay]?.(60_000);
    await android.open();
    const pressNext = () => press(`delivery:next.${status}`);
    if (!needsPhoto(status)) return void (await pressNext());

    const picture = `file:///cache/${orderId}-${status}.jpg`;
    await android.photograph(pressNext, picture, behindCamera);
    if (button('delivery:photo.review')) await press('delivery:photo.review');
    if (button(`delivery:confirm.${status}.action`)) await press(`delivery:confirm.${status}.action`);
    return picture;
  }

  const taken = [];
  for (const trip of DAY) {
    const orderId = await acceptOffer();
    for (const [at, status] of STEPS.entries())
      taken.push([orderId, status, await takeStep(orderId, status, trip[at])]);
    await android.setSignal(true);
    await wait(30_000);
  }

  const arrived = server
    .callsTo('takeStep')
    .map(({ params, body }) => [params.id, body.status, pictures.get(body.fileKey)]);
  expect(arrived).toEqual(taken);
  expect(phone.files.size).toBe(0);
}, 300_000);
