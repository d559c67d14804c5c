import { mayCarryDeposit } from '@sekka/core/rules/wallet/deposits.js';
import { inEgp, toEgp, toPiastres } from '@sekka/core/rules/money.js';
import { shiftDate } from '@sekka/core/rules/time.js';
import { cairo } from '../../kernel/cairo.js';
import { Refusal, found } from '../../kernel/refusal.js';
import { debitsOf, reversalsOf } from './ledgerRows.js';
import { methodOnOldNumber, noticeOf } from './messages.js';
import { presentDestination, presentTransfer } from './present.js';
import { methodQueries, transferQueries } from './queries.js';

function refusalOf({ pending, amountPiastres, method }) {
  if (pending.length) return 'transfer_pending';
  if (amountPiastres === 0) return 'balance_below_fee';
  return method ? null : 'payout_method_required';
}

export function createTransferService({ db, clock, events, hub, settings, captains, notifications, wallet }) {
  const methods = methodQueries(db);
  const queries = transferQueries(db);
  const tellFinance = () => hub.toStaff(['finance'], 'transfers', {});

  /** Creates transfers, each to its `method`, and debits the wallets, which the caller has locked. */
  async function open(drafts) {
    const rows = drafts.map(({ method, ...draft }) => ({ ...method, methodKind: method.kind, ...draft }));
    const opened = await queries.insert(rows, clock.now());
    await wallet.post(opened.flatMap(debitsOf));
    await notifications.send(opened.map((transfer) => noticeOf(transfer, 'requested')));
    tellFinance();
    return opened;
  }

  async function nextDayTerms(captainId, balancePiastres) {
    const now = clock.now();
    const feePiastres = toPiastres(settings.current().nextDayFeeEgp);
    const terms = {
      balancePiastres,
      feePiastres,
      amountPiastres: Math.max(0, balancePiastres - feePiastres),
      arrivesOn: shiftDate(cairo.dateOf(now), 1),
      weeklyOn: cairo.dateOf(wallet.nextPayout(now)),
      method: await methods.find(captainId),
      pending: await queries.pendingOf(captainId),
    };
    return { ...terms, refusal: refusalOf(terms) };
  }

  /** Stops the matching transfers that are in no batch yet, and puts them back in the wallet. */
  async function callOff(where) {
    const stopped = await queries.callOffRequested(where, clock.now());
    await wallet.post(stopped.flatMap(reversalsOf));
    tellFinance();
    return stopped;
  }

  // The old number may be given to a stranger, so nothing more may be paid to a mobile wallet on it.
  events.on('captain.phone_changed', async ({ captain: { id: captainId }, from: account }) => {
    await db.lock('payouts');
    const stopped = await callOff({ captainId, account });
    const removed = await methods.deleteUsedBy([{ captainId, account }]);
    if (!stopped.length && !removed.length) return;
    await notifications.send({ captainId, kind: 'wallet', text: methodOnOldNumber, link: { to: 'payout_method' } });
  });

  events.on('captain.erasure_checking', async ({ captain }) => {
    // The wallet stays locked until the erasure ends, so that no transfer is opened or failed meanwhile.
    await wallet.lockBalance(captain.id);
    if ((await queries.pendingOf(captain.id)).length) throw new Refusal('transfer_pending');
  });
  events.on('captain.erasing', async ({ captain }) => {
    await methods.delete(captain.id);
    await methods.forgetAccounts(captain.id);
    await queries.erasePersonal(captain.id);
  });

  return {
    open,
    tellFinance,
    get: async (captainId, id) => presentTransfer(found(await queries.find({ captainId, id }))),
    listOf: (captainId, paging) => queries.list({ captainId }, paging, presentTransfer),

    async listForStaff({ cursor, limit, ...filters }) {
      const { items, nextCursor } = await queries.list(filters, { cursor, limit }, presentTransfer);
      const captainIds = items.map(({ captainId }) => captainId);
      const owners = await captains.byIds(captainIds, ['name']);
      return { nextCursor, items: items.map((item) => ({ ...item, captainName: owners.get(item.captainId).name })) };
    },

    async quote(captainId) {
      const { method, pending, ...terms } = await nextDayTerms(captainId, await wallet.balanceOf(captainId));
      const destination = method ? presentDestination(method) : null;
      const last = await queries.lastSettled(captainId);
      const stillMatters = last?.status === 'failed' && (!method || method.account === last.account);
      const lastFailure = stillMatters ? presentTransfer(last) : null;
      return { ...inEgp(terms), destination, lastFailure, pending: pending.map(presentTransfer) };
    },

    /** Before a deposit is reversed: if the wallet no longer holds it, stops the transfers that may carry it. */
    async keepBack(deposit) {
      const { captainId, amountPiastres } = deposit;
      await db.lock('payouts');
      if ((await wallet.lockBalance(captainId)) >= amountPiastres) return;
      const stopped = [];
      for (const transfer of await queries.pendingOf(captainId)) {
        if (mayCarryDeposit(transfer, deposit)) stopped.push(...(await callOff({ id: transfer.id })));
      }
      await notifications.send(stopped.map((transfer) => noticeOf(transfer, 'calledOff')));
    },

    /** `quoted` holds the figures that the captain agreed to. */
    requestNextDay: (captainId, quoted = {}) =>
      captains.withLock(captainId, async () => {
        const terms = await nextDayTerms(captainId, await wallet.lockBalance(captainId));
        const { refusal, method, amountPiastres, feePiastres, arrivesOn } = terms;
        if (refusal) throw new Refusal(refusal, { feeEgp: toEgp(feePiastres) });
        const figures = inEgp(terms);
        if (Object.keys(quoted).some((name) => quoted[name] !== figures[name])) throw new Refusal('quote_changed');
        const [transfer] = await open([{ kind: 'next_day', method, amountPiastres, feePiastres, arrivesOn }]);
        return presentTransfer(transfer);
      }),
  };
}
