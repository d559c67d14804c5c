import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, calendarFromOffsets } from '@sekka/core/rules/time.js';
import fc from 'fast-check';
import { cairo, offsetChangesAround } from './cairo.js';

const sentToPhones = JSON.parse(JSON.stringify(offsetChangesAround(2027)));

test("the phone is sent both of the year's clock changes", () => {
  assert.deepEqual(
    sentToPhones.filter(({ from }) => from.startsWith('2027')),
    [
      { from: '2027-04-29T22:00:00.000Z', offsetMinutes: 180 },
      { from: '2027-10-28T21:00:00.000Z', offsetMinutes: 120 },
    ],
  );
});

test('the dates of the clock changes last 23 and 25 hours', () => {
  const hoursOf = (date) => cairo.rangeOf(date).reduce((from, to) => (to - from) / HOUR);
  assert.deepEqual(['2027-04-29', '2027-04-30', '2027-10-28', '2027-10-29'].map(hoursOf), [24, 23, 25, 24]);
});

test('the phone and the server agree with the zone database on the date of any instant', () => {
  const dateInCairo = new Intl.DateTimeFormat('sv', { timeZone: 'Africa/Cairo' }).format;
  const agree = (instant) =>
    [cairo, calendarFromOffsets(sentToPhones)].every((calendar) => {
      const [from, to] = calendar.rangeOf(dateInCairo(instant));
      return calendar.dateOf(instant) === dateInCairo(instant) && from <= instant && instant < to;
    });
  const instants = fc.date({ min: new Date('2026-02-01'), max: new Date('2028-12-01'), noInvalidDate: true });
  fc.assert(fc.property(instants, agree), { seed: 3, numRuns: 1000 });
});
