import { errorMessage } from '@sekka/core/contract/index.js';
import { expect, test } from '../browser/fixtures.js';
import { acceptedOrder, stepTo } from '../support/orders.js';

async function decide(desk, action, typed = {}) {
  await desk.button(`captains:${action}.title`).click();
  for (const [label, text] of Object.entries(typed)) await desk.field(label).fill(text);
  await desk.dialog().button(`captains:${action}.title`).click();
}

test('the queue is worked through: one application goes back with its reason, the next is approved', async ({
  server,
  openConsole,
}) => {
  const first = await server.newApplicant({ name: 'Peter Nabil', language: 'en' });
  const second = await server.newApplicant({ name: 'سيد رجب' });
  const desk = await openConsole({ as: 'support', path: 'applications' });
  await desk.button('applications:start').click();
  await expect(desk.page.locator('main img')).toHaveCount(4);

  await desk.panel('applications:kinds.id_front').button('applications:accept').click();
  await desk.panel('applications:kinds.id_back').button('applications:reject').click();
  await desk.button('applications:reasons.cropped.label').click();
  await desk.dialog().button('applications:reject').click();
  await expect(desk.button('applications:approve')).toBeDisabled();
  await desk.button('applications:sendBack.title').click();
  await desk.button('send').click();

  await expect(desk.page.getByRole('heading', { name: second.name })).toBeVisible();
  await desk.button('applications:approve').click();
  await expect(desk.text('applications:queues.applicants.empty')).toBeVisible();
  expect((await second.api.getMe()).status).toBe('approved');
  expect((await first.api.listDocuments()).items.slice(0, 2)).toMatchObject([
    { status: 'approved' },
    { status: 'rejected', rejectReason: 'Part of it is cut off. Show all four corners.' },
  ]);
  const views = await server.ops.opsListAudit({ query: { captainId: first.id, action: 'viewDocument' } });
  expect(views.items).toHaveLength(4);
});

test('finance finds a captain, accepts a cash difference, and records a deposit and a partner', async ({
  server,
  openConsole,
}) => {
  await server.ops.opsUpdateSettings({ body: { commissionPct: 0 } });
  const captain = await server.newCaptain({ name: 'أسامة يحيى' });
  const order = await acceptedOrder(server, captain, { cashToStoreEgp: 0 });
  await stepTo(captain, order, 'delivered', { cashEgp: 230, note: 'No change' });
  const desk = await openConsole({ as: 'finance', path: 'captains' });
  const tile = (words) => desk.page.getByRole('group', { name: desk.t(`captains:${words}`) });

  await desk.field('captains:search').fill('اسامه');
  await expect(desk.page.locator('tbody tr')).toHaveCount(1);
  await desk.row(captain.name).scope.press('Enter');
  await expect(tile('owes')).toContainText('210');
  const ownTabs = ['ledger', 'transfers', 'orders', 'cash'].map((name) => desk.t(`captains:tabs.${name}`));
  await expect(desk.page.getByRole('tab')).toHaveText(ownTabs);
  await expect(desk.button('captains:suspend.title')).toBeHidden();

  await desk.tab('captains:tabs.cash').click();
  await desk.button('cash:release.action').click();
  await desk.button('confirm').click();
  await expect(tile('owes')).toContainText('190');
  async function deposit(amount) {
    await desk.button('money:deposit.title').click();
    await desk.field('amount').fill(amount);
    await desk.field('money:deposit.receipt').fill('R-77');
    await desk.dialog().button('money:deposit.title').click();
  }
  await deposit('١٥٠');
  await expect(tile('owes')).toContainText('40');
  await deposit('40');
  await expect(desk.shown(errorMessage('receipt_used', 'ar'))).toBeVisible();
  await desk.button('cancel').click();
  await desk.button('discard.confirmLabel').click();

  await desk.link('back').click();
  await desk.button('captains:partner.title').click();
  await desk.field('captains:partner.phone').fill('0122 555 0101');
  await desk.field('captains:inviteCode').fill(captain.inviteCode.toLowerCase());
  await desk.button('save').click();
  await expect(desk.row(captain.name).shown(/^210\s/)).toBeVisible();
});

test('support suspends and reinstates a captain, and completes their deletion', async ({ server, openConsole }) => {
  const captain = await server.newCaptain({ name: 'Tarek Hamdy' });
  await captain.api.requestDeletion();
  const desk = await openConsole({ as: 'support', path: 'alerts' });
  await desk.shown(captain.name).click();

  await decide(desk, 'suspend', { reason: 'Lent out the account' });
  await expect(desk.text('captains:suspend.done')).toBeVisible();
  expect(await captain.api.getMe()).toMatchObject({ status: 'suspended', statusReason: 'Lent out the account' });
  await expect(desk.button('money:deposit.title')).toBeHidden();
  await decide(desk, 'reinstate');
  await expect(desk.text('captainStatus.approved')).toBeVisible();

  await decide(desk, 'erase');
  await expect(desk.text('captains:erased')).toBeVisible();
  await expect(desk.shown(captain.name)).toBeHidden();
});
