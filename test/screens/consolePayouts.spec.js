import { text } from 'node:stream/consumers';
import { expect, test, walk } from '../browser/walk.js';
import { IBAN, balanceOf, captainWith } from '../support/money.js';

test.use({ serverOptions: { startAt: '2027-03-06T08:00:00Z' } });

async function downloadedBy(desk, button) {
  const [download] = await Promise.all([desk.page.waitForEvent('download'), button.click()]);
  return (await text(await download.createReadStream())).trim().split('\r\n');
}

walk(() => {
  test('finance exports a batch, imports its results, and settles the rest by hand', async ({
    server,
    openConsole,
    shot,
  }) => {
    const bounced = await captainWith(server, 2140.5, { method: { kind: 'bank', bankName: 'بنك مصر', iban: IBAN } });
    const eager = await captainWith(server, 500, { name: 'كريم حسن' });
    const desk = await openConsole({ as: 'finance', path: 'payouts' });
    await expect(desk.button('payouts:export.action')).toBeDisabled();
    await expect(desk.text('payouts:empty.title')).toBeVisible();

    await eager.api.requestTransfer();
    await bounced.api.requestTransfer();
    await (await captainWith(server, 75.25, { name: 'منى السيد' })).api.requestTransfer();
    await expect(desk.text('payouts:toExport', { number: 3 })).toBeVisible();
    await desk.button('payouts:export.action').click();
    const [header, bank, first, second] = await downloadedBy(desk, desk.dialog().button('payouts:export.confirm'));

    const withResult = (line, cells) => line.replace(/,,$/, cells);
    const results = [
      header,
      withResult(bank, 'failed,,الحساب مقفول'),
      withResult(first, 'paid,FT1,'),
      withResult(second, 'payed,,'),
    ];
    const file = { name: 'results 1.csv', mimeType: 'text/csv', buffer: Buffer.from(results.join('\r\n')) };
    const choose = () => desk.page.locator('input[type=file]').setInputFiles(file);
    await choose();
    await expect(desk.dialog().text('payouts:import.row', { row: 4 })).toBeVisible();
    await shot('preview');
    expect(await balanceOf(bounced)).toBe(0);
    await desk.dialog().button('payouts:import.confirm', { count: 2 }).click();
    await expect(desk.row(eager.name).text('payouts:state.paid')).toBeVisible();
    expect(await balanceOf(bounced)).toBe(2140.5);
    await shot('payouts');

    await choose();
    await expect(desk.dialog().text('payouts:import.nothing')).toBeVisible();
    await desk.dialog().button('close').click();
    await desk.button('payouts:again.action').click();
    expect(await downloadedBy(desk, desk.dialog().button('payouts:again.confirm'))).toEqual([header, second]);

    await desk.button('payouts:result.action').click();
    await desk.dialog().field('payouts:state.failed').check();
    await shot('result');
    await desk.dialog().button('save').click();
    await expect(desk.text('payouts:batches.closed')).toBeVisible();
  });
});
