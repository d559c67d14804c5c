import { breakMinutesLeft, minutesCharged } from '@sekka/core/rules/shifts/breaks.js';
import { addMinutes } from 'date-fns/addMinutes';
import { cairo } from '../../kernel/cairo.js';
import { Refusal } from '../../kernel/refusal.js';
import { breakOver } from './messages.js';
import { breakQueries } from './queries.js';

const BATCH = 200;

export function createBreakService({ db, clock, eachApart, events, settings, captains, presence, notifications }) {
  const queries = breakQueries(db);

  /**
   * The allowance is worked out from the day's rows. A midnight reset would be skipped when Cairo's clocks go forward.
   */
  async function allowance(captainId, now = clock.now()) {
    const today = await queries.onDate(captainId, cairo.dateOf(now));
    return {
      breakAllowanceMin: settings.current().breakAllowanceMin,
      breakUsedTodayMin: today.reduce((sum, row) => sum + minutesCharged(row), 0),
    };
  }

  events.on('availability.changed', ({ captain, from }) => from === 'on_break' && queries.end(captain.id, clock.now()));

  return {
    allowance,
    running: queries.running,

    start: (captainId, plannedMin) =>
      captains.withLock(captainId, async (captain) => {
        if (captain.availability !== 'online') throw new Refusal('break_needs_online');
        const startedAt = clock.now();
        const minutesLeft = breakMinutesLeft(await allowance(captainId, startedAt));
        if (plannedMin > minutesLeft) throw new Refusal('break_too_long', { minutesLeft });
        await presence.move(captain, 'on_break');
        const endsAt = addMinutes(startedAt, plannedMin);
        return queries.insert({ captainId, plannedMin, startedAt, endsAt, cairoDate: cairo.dateOf(startedAt) });
      }),

    end: (captainId) =>
      captains.withLock(captainId, async (captain) => {
        const ended = await queries.end(captainId, clock.now());
        if (!ended) throw new Refusal('not_on_break');
        await presence.move(captain, 'online');
        return ended;
      }),

    async endRunOut(now) {
      const runOut = await queries.runOut(now, BATCH);
      const done = await eachApart(runOut, ({ id, captainId }) =>
        captains.withLock(captainId, async (captain) => {
          if ((await queries.running(captainId))?.id !== id) return;
          await presence.move(captain, 'online');
          await notifications.send({ captainId, kind: 'system', text: breakOver, link: { to: 'home' } });
        }),
      );
      return done.length;
    },
  };
}
