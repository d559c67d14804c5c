import { HOME_POSITION } from '../../dev/backend/seeds/areas.js';
import { busyArea } from '../browser/busyArea.js';
import { SIZES } from '../browser/openApp.js';
import { expect, test, walk } from '../browser/walk.js';

walk(() => {
  test('the board, orders, cash and captains', async ({ server, openConsole, shot }) => {
    const { rider, onTheRoad } = await busyArea(server);
    const desk = await openConsole({ as: server.ops });
    const onTheBoard = desk.page.getByRole('button', { name: onTheRoad.storeName });
    await onTheBoard.hover();
    await shot('board');
    await onTheBoard.click();
    await expect(desk.page.getByAltText(desk.t('orders:timeline.steps.picked_up'))).toBeVisible();
    await shot('order');
    await desk.button('orders:act.settle.title').click();
    await shot('settle');
    await desk.button('cancel').click();

    for (const page of ['orders', 'cash', 'captains']) {
      await desk.goTo(page);
      await expect(desk.heading(`${page}:title`)).toBeVisible();
      await expect(desk.shown(rider.name).first()).toBeVisible();
      await shot(page);
    }
    await desk.shown(rider.name).click();
    await expect(desk.text('captains:ledger.reasons.shortfall')).toBeVisible();
    await shot('captain');

    await desk.goTo('orders');
    await desk.link('orders:create.title').click();
    await desk.field('orders:create.storePin').fill('30.05, 31.33');
    await desk.field('orders:create.dropPin').fill('30.07, 31.35');
    await shot('new-order');
  });

  test('applications', async ({ server, openConsole, shot }) => {
    const desk = await openConsole({ as: 'support', path: 'applications' });
    await expect(desk.text('applications:queues.applicants.empty')).toBeVisible();
    await shot('no-applications');
    await server.newApplicant({ name: 'مصطفى إبراهيم السيد' });
    await desk.button('applications:start').click();
    await expect(desk.page.locator('main img')).toHaveCount(4);
    await shot('review');
  });

  test('an emergency, at a desk and on a phone', async ({ server, openConsole, shot }) => {
    const { id: captainId, areaId } = await server.newCaptain({ name: 'أحمد سمير' });
    await server.services.alerts.raise({ kind: 'emergency', key: 'help', captainId, areaId, ...HOME_POSITION });
    await server.services.alerts.raise({ kind: 'deletion_request', key: 'leave', captainId });
    for (const [name, options] of Object.entries({ alerts: {}, 'alerts-narrow': { viewport: SIZES.regular } })) {
      const desk = await openConsole({ as: 'support', path: 'alerts', ...options });
      await expect(desk.button('alerts:resolve')).toHaveCount(2);
      await shot(name);
    }
  });
});
