import { RECORD_DAYS } from '@sekka/core/contract/record.js';
import { shiftDate } from '@sekka/core/rules/time.js';
import { cairo } from '../../kernel/cairo.js';
import { CAPTAIN_FACTS } from './facts.js';

const NO_WORK = { trips: 0, acceptedPct: null, onTimePct: null, onlineHours: 0, noShows: 0, flagged: 0 };

export function createRecords({ db, clock, presence }, dailySums) {
  /** Gives `{ records }`: a subquery with the `captainId` and the record of everyone who has anything to count. */
  async function view() {
    const read = await dailySums.reader();
    const today = cairo.dateOf(clock.now());
    const dates = [shiftDate(today, 1 - RECORD_DAYS), today];
    const online = db(presence.onlineTime.byCaptain().as('online'))
      .whereBetween('cairoDate', dates)
      .select('cairoDate', 'captainId', ...CAPTAIN_FACTS.figures.map(() => 0), 'seconds');
    const days = db(read(CAPTAIN_FACTS, ...dates).as('worked'))
      .select('*', db.raw('0 as seconds'))
      .unionAll(online);
    const figures = db.raw(`sum(trips) as trips, sum(no_shows) as no_shows, sum(flagged) as flagged,
      round(100.0 * sum(accepted) / nullif(sum(accepted + passed), 0)) as accepted_pct,
      round(100.0 * sum(on_time) / nullif(sum(timed), 0)) as on_time_pct,
      round(sum(seconds) / 3600.0, 1) as online_hours`);
    return { records: db(days.as('day')).groupBy('captainId').select('captainId', figures) };
  }

  /** The records of these captains, in the same order. */
  async function of(captainIds) {
    const rows = await (await view()).records.whereRaw('captain_id = any(?)', [captainIds]);
    return captainIds.map((id) => rows.find(({ captainId }) => captainId === id) ?? NO_WORK);
  }

  return { view, of, ofOne: async (captainId) => (await of([captainId]))[0] };
}
