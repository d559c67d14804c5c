import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calendarFromOffsets } from '@sekka/core/rules/time.js';
import { NEW_SLOT, costOf, isMistypedNight, shiftsOf, slotsCopying } from './weekPlan.js';

const calendar = calendarFromOffsets([
  { from: '2027-01-01T00:00:00Z', offsetMinutes: 120 },
  { from: '2027-04-29T22:00:00Z', offsetMinutes: 180 },
]);
const SLOT = {
  ...NEW_SLOT,
  from: '20:00',
  to: '02:00',
  capacity: 5,
  guaranteedMinEgp: 300.1,
  perTripBonusEgp: 10,
  conditions: 'none',
};
const DATES = ['2027-04-26', '2027-04-27'];
const plan = (slots, dates = DATES, published = []) => shiftsOf({ dates, slots }, { calendar, now: 0, published });

test('9 to 5 is taken for a slip, and a real night or a long day is not', () => {
  const verdicts = ['09:00-05:00', '09:00-09:00', '20:00-08:00', '10:00-00:00', '07:00-23:00'].map((times) => {
    const [from, to] = times.split('-');
    return isMistypedNight({ from, to });
  });
  assert.deepEqual(verdicts, [true, true, false, false, false]);
  assert.equal(plan([{ ...SLOT, from: '09:00', to: '05:00' }]), null);
});

test('conditions must be chosen, and are sent only when they are', () => {
  assert.equal(plan([{ ...SLOT, conditions: null }]), null);
  const conditionsOf = (conditions) =>
    plan([{ ...SLOT, conditions }]).map((shift) => [shift.minAttendancePct, shift.maxPassedOffers])[0];
  assert.deepEqual(['none', 'set'].map(conditionsOf), [
    [null, null],
    [80, 3],
  ]);
});

test('the cost counts each new shift once, with the spots of its own day', () => {
  const slot = { ...SLOT, spotsOn: { [DATES[1]]: 2 } };
  const shifts = plan([slot, slot]);
  assert.deepEqual(costOf(shifts, 2), { guaranteesEgp: 2100.7, bonusesEgp: 840 });
  assert.deepEqual(plan([slot], DATES, shifts), []);
});

test("a copied week keeps Cairo's hours over a clock change, and each day's spots and conditions", () => {
  const morning = { ...SLOT, from: '09:30', to: '13:00', conditions: 'set', spotsOn: { [DATES[0]]: 0, [DATES[1]]: 9 } };
  const nextDates = ['2027-05-03', '2027-05-04', '2027-05-05'];
  const copied = plan(slotsCopying(plan([SLOT, morning]), nextDates, calendar), nextDates);
  assert.deepEqual(
    copied.map(({ start, capacity, maxPassedOffers }) => [start, capacity, maxPassedOffers]),
    [
      ['2027-05-03T17:00:00.000Z', 5, null],
      ['2027-05-04T06:30:00.000Z', 9, 3],
      ['2027-05-04T17:00:00.000Z', 5, null],
    ],
  );
});
