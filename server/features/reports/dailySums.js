import { CLOSED_ORDER_STATUSES, VEHICLE_TYPES } from '@sekka/core/contract/enums.js';
import { NO_CAPTAIN_FOUND } from '@sekka/core/format/reasons.js';
import { MINUTE, shiftDate } from '@sekka/core/rules/time.js';
import { cairo } from '../../kernel/cairo.js';
import { AREA_FACTS, CAPTAIN_FACTS } from './facts.js';

// A day is summed this long after midnight, by when its last writes have committed and its last offers are answered.
const SETTLING_MS = 15 * MINUTE;
const DAYS_AT_ONCE = 7;
// A delivery is on time if it takes this much longer than its ride.
const GRACE_MINUTES = 15;

const earlier = (one, other) => (one < other ? one : other);
const later = (one, other) => (one > other ? one : other);

/**
 * How far back an order's new status changes the figures, if it does. An order closes at the captain's tap, which may
 * reach the server days later. A hand-back, or another ending for a closed order, can touch any day since it was posted.
 */
function earliestTimeTouched({ order, from }) {
  const isUndone = CLOSED_ORDER_STATUSES.includes(from) || (from && order.status === 'offered');
  return isUndone ? order.createdAt : order.closedAt;
}

/** Figures by Cairo date. Finished days are summed once and stored, and the rest are counted when they are asked for. */
export function createDailySums({ db, clock, events, captains, dispatch, orders, settings, shifts, wallet }) {
  const progress = () => db('summedDays');

  /** The rows for the dates from `from` up to `until`, counted from the records themselves. */
  function counted({ owner, figures, sql }, from, until) {
    const speeds = VEHICLE_TYPES.map((vehicle) => [vehicle, settings.current()[`${vehicle}Kmh`]]);
    const columns = figures.map((name) => `coalesce(min(total) filter (where figure = '${name}'), 0) as ${name}`);
    return db.raw(
      `select cairo_date, ${owner}, ${columns}
       from (
         select cast(timezone('Africa/Cairo', at) as date) as cairo_date, ${owner}, figure,
           cast(sum(amount) as bigint) as total
         from (${sql}) fact (at, ${owner}, figure, amount) group by 1, 2, 3
       ) by_figure
       group by 1, 2`,
      {
        from: cairo.instantAt(from),
        to: cairo.instantAt(until),
        noCaptainFound: NO_CAPTAIN_FOUND,
        speeds: JSON.stringify(Object.fromEntries(speeds)),
        graceMinutes: GRACE_MINUTES,
        bookings: shifts.bookingsView(),
        captains: captains.view(),
        offers: dispatch.sentView(),
        orders: orders.view(),
        passedOffers: dispatch.passedView(),
        pay: wallet.payView(),
        trips: orders.tripsView(),
      },
    );
  }

  async function firstDate(now) {
    const firstOf = (view) => db(view.as('record')).min('createdAt');
    const [{ at }] = await db.rows('select least(?, ?) as at', [orders.view(), wallet.payView()].map(firstOf));
    return cairo.dateOf(at ?? now);
  }

  // A change that belongs to an earlier date has the days from then on counted afresh.
  events.on('order.status_changed', async (change) => {
    const time = earliestTimeTouched(change);
    const date = time && cairo.dateOf(time);
    if (!date || date >= cairo.dateOf(clock.now())) return;
    const until = db.raw('least(until, ?)', [date]);
    await progress().whereNotNull('until').update({ until });
  });

  return {
    /** Gives a function that gives a subquery of `facts`, with a row for each date and owner. Both dates are included. */
    async reader() {
      const { until } = await progress().first();
      return (facts, from, to) => {
        const end = shiftDate(to, 1);
        const split = earlier(later(until ?? from, from), end);
        const stored = db(facts.table)
          .select('cairoDate', facts.owner, ...facts.figures)
          .whereRaw('cairo_date >= ? and cairo_date < ?', [from, split]);
        return split < end ? stored.unionAll(counted(facts, split, end)) : stored;
      };
    },

    sumFinishedDays: (now) =>
      db.transaction(async () => {
        const summed = await progress().forUpdate().skipLocked().first();
        if (!summed) return 0;
        const from = summed.until ?? (await firstDate(now));
        const until = later(from, earlier(shiftDate(from, DAYS_AT_ONCE), cairo.dateOf(now - SETTLING_MS)));
        if (until === summed.until) return 0;
        for (const facts of [AREA_FACTS, CAPTAIN_FACTS]) {
          const { table, owner, figures } = facts;
          await db(table).whereRaw('cairo_date >= ? and cairo_date < ?', [from, until]).delete();
          await db.raw(`insert into ${table} (cairo_date, ${owner}, ${figures}) ?`, [counted(facts, from, until)]);
        }
        return progress().update({ until });
      }),
  };
}
