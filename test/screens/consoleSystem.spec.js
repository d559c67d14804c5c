import { expect, test as walking, walk } from '../browser/walk.js';
import { WEBHOOK_SECRET, answering, startHttpMock } from '../support/httpMock.js';
import { postOrder } from '../support/orders.js';

const test = walking.extend({
  async receiver({ language: _any }, provide) {
    let stop;
    await provide(await startHttpMock({ after: (task) => (stop = task) }, answering(500)));
    stop();
  },
  serverOptions: ({ receiver }, provide) => provide({ webhook: { url: receiver.url, secret: WEBHOOK_SECRET } }),
});

walk(() => {
  test('the System page', async ({ server, receiver, openConsole, shot }) => {
    const [{ externalId }] = [await postOrder(server), await postOrder(server)];
    const desk = await openConsole({ as: server.ops, path: 'system' });
    await desk.button('system:tests.sms').click();
    await desk.field('system:phone').fill('01012345678');
    await shot('test-sms');
    await desk.button('system:send').click();
    await expect(desk.panel('system:names.sms').text('system:states.working')).toBeVisible();
    await expect(desk.panel('system:names.webhooks').text('system:states.failing')).toBeVisible();
    await shot('system');

    const retry = desk.row(externalId).button('system:webhooks.retry');
    await retry.scrollIntoViewIfNeeded();
    await shot('failed-webhooks');
    await desk.page.setViewportSize({ width: 362, height: 640 });
    await desk.heading('system:webhooks.title').scrollIntoViewIfNeeded();
    await shot('narrow');
    await retry.click();
    await expect(desk.text('system:webhooks.retried')).toBeVisible();
    receiver.answer = answering(200);
    await expect(desk.text('system:webhooks.none')).toBeVisible();
  });
});
