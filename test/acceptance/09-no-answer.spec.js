import { expectTask, openDelivery, tapSteps } from '../browser/delivering.js';
import { expect, inBothLanguages, test } from '../browser/fixtures.js';
import { ledgerOf } from '../support/orders.js';

inBothLanguages(() => {
  test('9. when the customer does not answer, Return is disabled until the 10-minute timer ends', async ({
    server,
    open,
    clock,
  }) => {
    const { app, captain, onServer } = await openDelivery({ server, open }, 'at_customer');
    const timer = app.page.getByRole('timer');
    const returnButton = app.button('delivery:wait.return');

    await app.button('delivery:noAnswer').click();
    await expect(timer).toHaveText(/^(10:00|9:\d\d)$/);
    await app.button('delivery:contact.callCustomer').click();
    await expect(returnButton).toBeDisabled();

    await clock.advance(8.5 * 60);
    await expect(timer).toHaveText(/^[01]:\d\d$/);
    await app.button('delivery:contact.callCustomer').click();
    await expect.poll(onServer).toMatchObject({ status: 'no_answer_wait', callsCount: 2 });
    await expect(returnButton).toBeDisabled();

    await clock.advance(90);
    await expect(timer).toHaveText('0:00');
    await returnButton.click();
    await app.button('delivery:wait.confirm.action').click();
    await expectTask(app, 'returning');
    await tapSteps(app, 'returned');
    await expect(app.text('delivery:pay.closed')).toBeVisible();
    expect(await ledgerOf(server, captain)).toEqual([
      ['earning', 40],
      ['commission', -4],
    ]);
  });
});
