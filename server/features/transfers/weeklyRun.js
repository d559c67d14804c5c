import { lastPayoutSunday } from '@sekka/core/rules/wallet/payouts.js';
import { cairo } from '../../kernel/cairo.js';
import { methodQueries, runQueries } from './queries.js';

// A slice's wallets stay locked until it commits, and a delivery that pays into one of them waits that long.
const SLICE = 1000;

/**
 * The Sunday run as due work. Each call pays one slice of captains and commits how far it got with their transfers, so
 * a run that was cut short goes on from there and nobody is met twice.
 */
export function createWeeklyRun({ db, settings, wallet }, transfers) {
  const methods = methodQueries(db);
  const runs = runQueries(db);

  async function paySlice({ sunday, lastCaptainId }, now) {
    const slice = await methods.after(lastCaptainId, SLICE);
    const finishedAt = slice.length < SLICE ? now : null;
    await runs.save({ sunday, finishedAt, lastCaptainId: slice.at(-1)?.captainId ?? lastCaptainId });

    const methodOf = new Map(slice.map((method) => [method.captainId, method]));
    const credits = await wallet.lockCredits([...methodOf.keys()]);
    const weekly = { sunday, kind: 'weekly', feePiastres: 0, arrivesOn: cairo.dateOf(now) };
    await transfers.open(
      credits.map(({ captainId, balancePiastres }) => ({
        ...weekly,
        method: methodOf.get(captainId),
        amountPiastres: balancePiastres,
      })),
    );
    return slice.length;
  }

  return (now) =>
    db.transaction(async () => {
      await db.lock('weekly-run');
      const sunday = lastPayoutSunday(now, settings.current().weeklyPayoutHour, cairo);
      const latest = await runs.latest();
      if (!latest) {
        // A new database has no earlier run, so the last Sunday is marked as done without paying anyone.
        await runs.save({ sunday, finishedAt: now });
        return 0;
      }
      if (latest.sunday < sunday) return paySlice({ sunday, lastCaptainId: null }, now);
      return latest.finishedAt ? 0 : paySlice(latest, now);
    });
}
