import { errorMessage } from '@sekka/core/contract/app.js';
import { expect, inBothLanguages, test } from '../browser/fixtures.js';
import { openWallet } from '../browser/wallet.js';
import { balanceOf, captainWith } from '../support/money.js';

test.use({ serverOptions: { startAt: '2027-03-02T08:00:00Z' } });

inBothLanguages((language) => {
  test('11. a next-day transfer with a balance below the fee is refused', async ({ server, open }) => {
    const captain = await captainWith(server, 4.5);
    const app = await openWallet(open, captain);

    await app.button('transfers:nextDay.request').click();
    await expect(app.sheet).toContainText(errorMessage('balance_below_fee', language, { feeEgp: 5 }));
    await app.button('ok').click();

    await expect(captain.api.requestTransfer()).rejects.toMatchObject({ status: 409, code: 'balance_below_fee' });
    await expect(app.figureOf('wallet:balance')).toHaveText(app.format.money(4.5));
    expect(await balanceOf(captain)).toBe(4.5);
    expect((await captain.api.listTransfers()).items).toEqual([]);
  });
});
