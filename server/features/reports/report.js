import { PAY_KINDS } from '@sekka/core/contract/ops/reports.js';
import { sumOf, toEgp } from '@sekka/core/rules/money.js';
import { DAY, daysBetween, shiftDate } from '@sekka/core/rules/time.js';
import { AREA_FACTS } from './facts.js';

const OUTCOMES = ['posted', 'delivered', 'returned', 'cancelled', 'lost'];
const PAY = PAY_KINDS.map((kind) => `${kind}_piastres`).join(' + ');

const tenths = (value) => Math.round(value * 10) / 10;
/** Under a minute, a time keeps its seconds. */
const inMinutes = (seconds) => (seconds < 60 ? Math.round(seconds / 0.6) / 100 : tenths(seconds / 60));
const dayCount = ({ from, to }) => daysBetween(from, to) + 1;

/** The figures of the API from sums by area and seconds online by area. */
function figuresOf(sums, online) {
  const total = (figure) => sumOf(sums, figure);
  const minutesOf = (figure) => (total('timed') ? inMinutes(total(figure) / total('timed')) : null);
  const onlineSeconds = sumOf(online, 'seconds');
  const trips = total('delivered') + total('returned');
  return {
    ...Object.fromEntries(OUTCOMES.map((outcome) => [outcome, total(outcome)])),
    acceptMinutes: minutesOf('acceptSeconds'),
    storeMinutes: minutesOf('storeSeconds'),
    doorMinutes: minutesOf('doorSeconds'),
    onlineHours: tenths(onlineSeconds / 3600),
    busyPct: onlineSeconds ? Math.min(100, Math.round((100 * total('busySeconds')) / onlineSeconds)) : null,
    payEgp: Object.fromEntries(PAY_KINDS.map((kind) => [kind, toEgp(total(`${kind}Piastres`))])),
    captainPayEgp: toEgp(total('payPiastres')),
    costPerOrderEgp: trips ? toEgp(Math.round((total('payPiastres') - total('tipsPiastres')) / trips)) : null,
  };
}

export function createReport({ db, presence }, dailySums) {
  const inArea = ({ areaId }) => (areaId ? { areaId } : {});

  const sumsBy = (column, figures, read, period) =>
    db(read(AREA_FACTS, period.from, period.to).as('day'))
      .where(inArea(period))
      .groupBy(column)
      .select(column, db.raw(`${figures.map((name) => `sum(${name}) as ${name}`)}, sum(${PAY}) as pay_piastres`));

  const onlineByArea = (period) =>
    db(presence.onlineTime.byDay().as('day'))
      .whereBetween('cairoDate', [period.from, period.to])
      .where(inArea(period))
      .groupBy('areaId')
      .select('areaId')
      .sum({ seconds: 'seconds' });

  const byArea = (read, period) =>
    Promise.all([sumsBy('areaId', AREA_FACTS.figures, read, period), onlineByArea(period)]);

  async function byDay(read, period) {
    const rows = new Map((await sumsBy('cairoDate', OUTCOMES, read, period)).map((row) => [row.cairoDate, row]));
    const first = Date.parse(period.from);
    return Array.from({ length: dayCount(period) }, (_, index) => {
      const date = new Date(first + index * DAY).toISOString().slice(0, 10);
      const {
        posted = 0,
        delivered = 0,
        returned = 0,
        cancelled = 0,
        lost = 0,
        payPiastres = 0,
      } = rows.get(date) ?? {};
      return { date, posted, delivered, returned, cancelled, lost, captainPayEgp: toEgp(payPiastres) };
    });
  }

  return {
    days: async (period) => byDay(await dailySums.reader(), period),

    async whole(period) {
      const read = await dailySums.reader();
      const before = { ...period, from: shiftDate(period.from, -dayCount(period)), to: shiftDate(period.from, -1) };
      const [now, then, days] = await Promise.all([byArea(read, period), byArea(read, before), byDay(read, period)]);
      const areas = [...new Set(now.flat().map(({ areaId }) => areaId))].map((areaId) => ({
        areaId,
        ...figuresOf(...now.map((rows) => rows.filter((row) => row.areaId === areaId))),
      }));
      return {
        days,
        totals: figuresOf(...now),
        before: { ...before, ...figuresOf(...then) },
        areas: areas.sort((one, other) => other.lost - one.lost || other.posted - one.posted),
      };
    },
  };
}
