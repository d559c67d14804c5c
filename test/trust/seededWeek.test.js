import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { kmBetween } from '@sekka/core/rules/places/geo.js';
import { judgeFix } from '@sekka/core/rules/places/positions.js';
import { HOUR, MINUTE, SECOND } from '@sekka/core/rules/time.js';
import { answerOffer, cancelOrder, offerOf, postOrder, stepTo } from '../support/orders.js';
import { startTestServer } from '../support/server.js';
import { bookedShift, readBooking } from '../support/shifts.js';
import { movedBy, noisyGps, randomFrom } from './noisyGps.js';

const FIX_MS = 10 * SECOND;
const SHIFT_MINUTES = 16;
const EARLY_MINUTES = 3;
const FIXES_A_DAY = ((EARLY_MINUTES + SHIFT_MINUTES) * MINUTE) / FIX_MS;
const KMH = { bicycle: 16, motorbike: 45, car: 35 };
const TRIP_KM = 1.2;

const server = await startTestServer();
after(server.stop);
const { positions } = server.services.presence;

const earnsOffers = (position, truth, now) =>
  position && now - position.takenAt < MINUTE && kmBetween(position, truth) < 0.5;

test('over a week of ten-hour days, a noisy GPS never keeps a captain from offers for more than two fixes', () => {
  const random = randomFrom(12);
  let worst = 0;
  for (let captainDay = 0; captainDay < 7 * 10; captainDay++) {
    const gps = noisyGps(random);
    let [truth, believed, doubted, wasted] = [{ lat: 30.05, lng: 31.3 }, null, null, 0];
    for (let now = 0; now < 10 * HOUR; now += FIX_MS) {
      truth = movedBy(truth, (random() - 0.5) * 0.3, (random() - 0.5) * 0.3);
      const sent = gps(truth);
      if (!sent) continue;
      const fix = { ...sent, takenAt: now - (sent.ageMs ?? 0) };
      const verdict = judgeFix(fix, believed, doubted);
      if (verdict === 'believed') [believed, doubted] = [fix, null];
      if (verdict === 'jump') doubted = fix;
      wasted = fix.isSound && !earnsOffers(believed, truth, now) ? wasted + 1 : 0;
      worst = Math.max(worst, wasted);
    }
  }
  assert.ok(worst >= 1 && worst <= 2, `At worst ${worst} sound fixes in a row earned no offer`);
});

// A captain's day is a generator that yields each time it waits for the next fix.

async function* wait(fixes) {
  for (let left = fixes; left > 0; left--) yield;
}

/** Two sound fixes in a row must always be enough. */
async function* untilLocated(day) {
  while (day.soundInARow < 2) yield;
}

async function* checkIn(day) {
  yield* untilLocated(day);
  await day.captain.api.checkIn({ params: day.booking });
  while (server.now() < new Date(day.booking.shift.start)) yield;
}

async function* getOffer(day) {
  yield* untilLocated(day);
  const { lat: dropLat, lng: dropLng } = movedBy(day.truth, TRIP_KM);
  return offerOf(day.captain, await postOrder(server, { at: day.truth, dropLat, dropLng, distanceKm: TRIP_KM }));
}

async function* ride(day, km) {
  const fixes = Math.ceil((Math.abs(km) / KMH[day.captain.vehicleType]) * (HOUR / FIX_MS));
  for (let left = fixes; left > 0; left--) {
    day.truth = movedBy(day.truth, km / fixes);
    yield;
  }
}

async function* deliver(day, travel) {
  const { order } = await answerOffer(day.captain, yield* getOffer(day), 'accepted');
  const inHand = await stepTo(day.captain, order, 'picked_up');
  yield* travel;
  await stepTo(day.captain, inHand, 'delivered');
  // A far arrival is about the pin, and accuses nobody.
  day.flags = (await server.db('orders').where({ id: order.id }).first()).flags.filter(
    (flag) => flag !== 'far_arrival',
  );
}

async function* honestDay(day) {
  yield* checkIn(day);
  yield* deliver(day, ride(day, TRIP_KM));
  yield* ride(day, -TRIP_KM);
}

/** What catches each cheat, and the day that earns it. */
const CHEATS = {
  async *too_fast(day) {
    yield* checkIn(day);
    yield* deliver(day, []);
  },

  async *mocked_location(day) {
    async function* mockingTheDoor() {
      yield* ride(day, TRIP_KM);
      Object.assign(day, { mocked: true, soundInARow: 0 });
      yield* untilLocated(day);
      Object.assign(day, { mocked: false, soundInARow: 0 });
      yield* untilLocated(day);
    }
    yield* checkIn(day);
    yield* deliver(day, mockingTheDoor());
  },

  async *no_show(day) {
    day.mocked = true;
    yield* untilLocated(day);
    await assert.rejects(day.captain.api.checkIn({ params: day.booking }), { code: 'check_in_mocked' });
  },

  async *low_attendance(day) {
    yield* checkIn(day);
    day.truth = movedBy(day.truth, 47);
  },

  async *no_trip_low_attendance(day) {
    yield* wait(FIXES_A_DAY - 22);
    yield* checkIn(day);
  },

  async *no_trip_passed_offers(day) {
    yield* checkIn(day);
    for (let passed = 0; passed < 3; passed++) {
      const { orderId } = await answerOffer(day.captain, yield* getOffer(day), 'declined');
      await cancelOrder(server, { id: orderId });
    }
  },
};

async function playDay(crew, random) {
  const start = +server.now() + EARLY_MINUTES * MINUTE;
  const days = await Promise.all(
    crew.map(async ({ captain, home, terms, script }) => {
      const booking = await bookedShift(server, captain, { start, hours: SHIFT_MINUTES / 60, ...terms });
      await captain.api.setAvailability({ body: { availability: 'online' } });
      const day = { captain, booking, truth: home, gps: noisyGps(random), soundInARow: 0, flags: [] };
      return Object.assign(day, { steps: script(day) });
    }),
  );

  // The clock runs on while the test works, so each fix is given its own time on it.
  for (let count = 1; count <= FIXES_A_DAY; count++) {
    for (const day of days) {
      const fix = day.gps(day.truth);
      day.soundInARow = fix?.isSound ? day.soundInARow + 1 : 0;
      if (fix) positions.record(day.captain.id, { ...fix, mocked: day.mocked });
    }
    await positions.flush();
    await Promise.all(days.map(({ steps }) => steps.next()));
    await server.services.sharedClock.advance(
      Math.max(0, start - EARLY_MINUTES * MINUTE + count * FIX_MS - server.now()),
    );
    if (count % 6 === 0) await server.runDueWork();
  }

  await server.advance(24 * 3600);
  return Promise.all(
    days.map(async ({ captain, booking, flags }) => ({ ...(await readBooking(captain, booking)), flags })),
  );
}

test('a week of shifts on noisy GPS pays every honest captain in full and catches every cheat', async () => {
  const CONDITIONS = { minAttendancePct: 80, maxPassedOffers: 3 };
  async function member(script, { vehicleType, kmNorth = 0, terms }) {
    const area = await server.newArea();
    return {
      captain: await server.newCaptain({ areaId: area.id, vehicleType }),
      home: movedBy(area.centre, kmNorth),
      terms,
      script,
    };
  }
  // The bicycle works 200 m inside its area's edge, so its trips leave the area.
  const honest = await Promise.all(
    [{ vehicleType: 'bicycle', kmNorth: 5.35 }, { vehicleType: 'motorbike' }, { vehicleType: 'car' }].map((who) =>
      member(honestDay, { ...who, terms: CONDITIONS }),
    ),
  );
  const cheats = await Promise.all(
    Object.entries(CHEATS).map(([name, script]) => member(script, { terms: name === 'low_attendance' && CONDITIONS })),
  );

  const random = randomFrom(2027);
  for (let day = 1; day <= 7; day++) {
    const outcomes = await playDay([...honest, ...cheats], random);
    for (const { flags, attendancePct, passedOffers, topUpEgp, bonusEgp } of outcomes.splice(0, honest.length)) {
      assert.deepEqual([flags, attendancePct, passedOffers, topUpEgp, bonusEgp], [[], 100, 0, 260, 10], `Day ${day}`);
    }
    const caughtBy = outcomes.map(({ flags, guaranteeLoss, status }) => flags[0] ?? guaranteeLoss ?? status);
    assert.deepEqual(caughtBy, Object.keys(CHEATS), `Day ${day}`);
  }
});
