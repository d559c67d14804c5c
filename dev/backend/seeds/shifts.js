import { MINUTE, shiftDate } from '@sekka/core/rules/time.js';
import { cairo } from '@sekka/server/kernel/cairo.js';
import { SEED_AREAS } from './areas.js';

const DAYS = 14;
const EACH_DAY = [
  { from: 9, to: 13, guaranteedMinEgp: 220, perTripBonusEgp: 5, capacity: 12 },
  { from: 13, to: 18, guaranteedMinEgp: 300, perTripBonusEgp: 10, capacity: 20 },
  {
    from: 18,
    to: 24,
    guaranteedMinEgp: 420,
    perTripBonusEgp: 12.5,
    capacity: 3,
    minAttendancePct: 80,
    maxPassedOffers: 3,
  },
];

/** Two weeks of shifts in each of the seed's open areas. */
export async function sampleShifts({ areas, clock, shifts }) {
  const now = clock.now();
  const coming = Array.from({ length: DAYS }, (_, ahead) => shiftDate(cairo.dateOf(now), ahead))
    .flatMap((date) =>
      EACH_DAY.map(({ from, to, ...terms }) => ({
        ...terms,
        start: cairo.instantAt(date, from),
        end: cairo.instantAt(date, to),
      })),
    )
    .filter(({ end }) => end - now > MINUTE);
  const { items } = await areas.list({ limit: SEED_AREAS.length });
  for (const area of items.filter(({ open }) => open)) await shifts.publish({ areaId: area.id, shifts: coming });
}
