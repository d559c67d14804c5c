import { screen } from '@testing-library/react-native';
import { lostReply } from '../../../test/doubles/memoryServer.js';
import { RIGHT_CODE } from '../../../test/doubles/orderServer.js';
import { happen, tap, type, wait } from '../../../test/doubles/renderApp.js';
import { renderDelivery, sees, seesNo, tapInTurn } from '../../../test/doubles/renderDelivery.js';

const stepsOn = (server) => server.callsTo('takeStep').map(({ body }) => body);

describe('at the store, with no signal', () => {
  async function arrived() {
    const app = await renderDelivery({ customerName: 'Mona Said', commissionPct: 10 }, { waitPayEgpPerMinute: 0.5 });
    await happen(() => app.setSignal(false));
    await tapInTurn('I’m at the store');
    const waitMinutes = (minutes) => happen(() => app.services.clock.sync(app.services.clock.now() + minutes * 60_000));
    return { ...app, waitMinutes };
  }

  test('the clock runs, the waiting pay builds, and both reach the end of the order', async () => {
    const { server, setSignal, waitMinutes } = await arrived();
    ['A-1042', 'Mona Said', /each minute pays you 0.50/].forEach(sees);
    await tap('Not ready yet');
    await waitMinutes(16.5);
    ['16:30', '+3 EGP', 'Delay noted'].forEach(sees);

    await tapInTurn('Take pickup photo', 'I’m at the customer', 'Take drop-off photo', 'Confirm delivery');
    ['39 EGP', 'Waiting pay'].forEach(sees);
    await happen(() => setSignal(true));
    expect(server.callsTo('sayNotReady')).toHaveLength(1);
  });

  test('handing back says first what it pays and costs, and needs a reason', async () => {
    const { server, setSignal, waitMinutes } = await arrived();
    await tapInTurn('Hand it back', 'Give it to another captain');
    ['You get no pay for it', /It counts as an order you declined/, 'Choose the reason'].forEach(sees);
    sees(/it will not count and you get 18\sEGP/);
    await waitMinutes(15);
    [/You get 18\sEGP/, /It does not count against you/, /2.50\sEGP of waiting pay comes only/].forEach(sees);

    await tap('The order is not ready', 'radio');
    await tapInTurn('Give it to another captain');
    ['You handed the order back', '18 EGP'].forEach(sees);
    await happen(() => setSignal(true));
    expect(server.order.handBackReason).toBe('not_ready');
  });
});

test('a store with no number has no Call, and a small quantity shows as it was sent', async () => {
  await renderDelivery({ storePhone: null, items: [{ name: 'Saffron', qty: 0.002 }] });
  sees('×0.002');
  seesNo('Call store');
});

describe('a change', () => {
  test('shows old beside new across a restart, moves Navigate at once, and is named by the next step', async () => {
    const { server, phone, restart } = await renderDelivery({ status: 'picked_up' });
    const items = [...server.order.items, { name: 'Cola', qty: 1 }];
    await happen(() => server.revise({ dropAddress: '9 Road 250', dropLat: 29.99, cashToCollectEgp: 270, items }));
    await restart();
    expect(screen.getByLabelText('Address: was 4 Road 233, Degla, now 9 Road 250')).toBeOnTheScreen();
    expect(screen.getByLabelText(/Cash to collect: was 250\sEGP, now 270\sEGP/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Items: was None, now Cola ×1')).toBeOnTheScreen();
    await tap('Navigate');
    expect(phone.opened.pop()).toContain('29.99,31.2765');

    await tapInTurn('I have seen the change', 'I’m at the customer');
    seesNo('The order has changed');
    expect(stepsOn(server)).toMatchObject([{ status: 'at_customer', revision: 2 }]);
  });

  test('that arrives behind the camera is not named by that step', async () => {
    const { server, phone } = await renderDelivery({ status: 'at_store' });
    const { capture } = phone.adapters.camera;
    phone.adapters.camera.capture = (options) => server.revise({ cashToStoreEgp: 220 }) && capture(options);
    await tapInTurn('Take pickup photo');
    expect(stepsOn(server)).toMatchObject([{ status: 'picked_up', revision: 1 }]);
  });

  describe('that arrives after the drop-off photo', () => {
    async function changedAtTheDoor() {
      const app = await renderDelivery({ status: 'at_customer', needsCode: true, codeTriesLeft: 5 });
      await tapInTurn('Take drop-off photo');
      await type('Customer’s delivery code', RIGHT_CODE);
      await happen(() => app.server.revise({ cashToCollectEgp: 300 }));
      return app;
    }

    test('costs nothing to a captain who has already taken the cash', async () => {
      const { server } = await changedAtTheDoor();
      await tapInTurn('Confirm delivery');
      expect(stepsOn(server)).toMatchObject([{ cashEgp: 250, revision: 1, code: RIGHT_CODE }]);
      seesNo('Missing cash');
    });

    test('can still be followed, with the typed code kept', async () => {
      const { server } = await changedAtTheDoor();
      await tapInTurn('See what changed', 'I have seen the change', 'Check photo and confirm', 'Confirm delivery');
      expect(stepsOn(server)).toMatchObject([{ cashEgp: 300, revision: 2, code: RIGHT_CODE }]);
    });
  });

  test('that never reached the phone shows no missing cash', async () => {
    const { server, setSignal } = await renderDelivery({ status: 'at_customer' });
    await happen(() => setSignal(false));
    server.revise({ cashToCollectEgp: 300 });
    await tapInTurn('Take drop-off photo', 'Confirm delivery');
    await happen(() => setSignal(true));
    expect(stepsOn(server)).toMatchObject([{ cashEgp: 250, revision: 1 }]);
    sees('−14 EGP');
    seesNo('Missing cash');
  });
});

describe('the delivery code', () => {
  const enter = (code) => type('Customer’s delivery code', code).then(() => tapInTurn('Confirm delivery'));

  async function atTheDoor(codeTriesLeft = 5) {
    const app = await renderDelivery({ status: 'at_customer', needsCode: true, codeTriesLeft });
    await tapInTurn('Take drop-off photo');
    return app;
  }

  test('is asked for, costs one try however often a wrong one is confirmed, and takes Arabic digits', async () => {
    const { server } = await atTheDoor();
    await tapInTurn('Confirm delivery');
    sees('Ask the customer for their code.');
    await enter('1111');
    await tapInTurn('Confirm delivery');
    sees('That code is wrong. 4 tries left.');
    expect(stepsOn(server)).toEqual([]);

    await enter('٤٨ ٢٧');
    expect(stepsOn(server)).toMatchObject([{ status: 'delivered', code: RIGHT_CODE }]);
  });

  test('can be left out', async () => {
    const { server } = await atTheDoor();
    await tapInTurn('Confirm delivery', 'Deliver without the right code');
    expect(server.order.status).toBe('delivered');
  });

  test('does not hold the delivery once the tries are spent', async () => {
    const { server } = await atTheDoor(1);
    await enter('1111');
    sees(/No tries are left/);
    await tapInTurn('Confirm delivery');
    expect(server.order.status).toBe('delivered');
  });

  test('goes with the step when its check gets no answer', async () => {
    const { server } = await atTheDoor();
    server.on('checkCode', () => Promise.reject(lostReply()));
    await enter('1111');
    await wait(5000);
    expect(stepsOn(server)).toMatchObject([{ status: 'delivered', code: '1111' }]);
  });
});
