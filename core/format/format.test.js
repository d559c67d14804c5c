import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { parseAmount, toEgp } from '../rules/money.js';
import { calendarFromOffsets } from '../rules/time.js';
import { directionOf } from './direction.js';
import { createFormat } from './index.js';

const calendar = calendarFromOffsets([
  { from: '2026-10-29T21:00:00Z', offsetMinutes: 120 },
  { from: '2027-04-29T22:00:00Z', offsetMinutes: 180 },
  { from: '2027-10-28T21:00:00Z', offsetMinutes: 120 },
]);
const formatIn = (language) => createFormat({ language, calendar });
const [ar, en] = ['ar', 'en'].map(formatIn);

const reads = (text, expected) => assert.equal(text.replaceAll('\u00a0', ' '), expected);

test('money shows piastres only when there are some, and zero has no sign', () => {
  reads(en.money(40), '40 EGP');
  reads(ar.money(1250.5), '1,250.50 ج.م');
  reads(en.money(0.1 + 0.2), '0.30 EGP');
  reads(en.amount(40, { signed: true }), '+40');
  reads(en.amount(-4), '−4');
  reads(en.amount(-0.001, { signed: true }), '0');
});

test('any amount on screen reads back to the same piastre', () => {
  const readsBack = (piastres, format) => parseAmount(format.money(toEgp(piastres))).piastres === piastres;
  fc.assert(fc.property(fc.nat(), fc.constantFrom(ar, en), readsBack), { seed: 1, numRuns: 1000 });
});

test('signs, percentages and phone numbers keep their order inside Arabic', () => {
  reads(ar.money(-50), '\u2066−50\u2069 ج.م');
  reads(ar.percent(12.5), '\u206612.5%\u2069');
  reads(ar.phone('+201012345678'), '\u2066010 1234 5678\u2069');
  reads(en.phone('+201012345678'), '010 1234 5678');
});

test('a landline is shown as it is dialled, and a number abroad keeps its country', () => {
  reads(en.phone('+20222601234'), '0222601234');
  reads(en.phone('+966501234567'), '+966501234567');
});

test('text in one script reads its own way on a page of the other', () => {
  assert.equal(directionOf('12 شارع مصدق', 'ltr'), 'rtl');
  assert.equal(directionOf('Ring twice!', 'rtl'), 'ltr');
  assert.equal(directionOf('Zooba لغى الطلب', 'rtl'), 'rtl');
  assert.equal(directionOf('زوبا cancelled the order', 'ltr'), 'ltr');
  assert.equal(directionOf('250', 'rtl'), 'rtl');
});

test('distances and weights carry their units', () => {
  reads(en.km(3.449), '3.4 km');
  reads(ar.kg(0.25), '0.25 كجم');
});

test('durations take the Arabic dual and plurals', () => {
  reads(ar.duration(2), 'دقيقتين');
  reads(ar.duration(60), 'ساعة');
  reads(ar.duration(125), 'ساعتين و5 دقايق');
  reads(ar.duration(195), '3 ساعات و15 دقيقة');
  reads(ar.minutes(60), '60 دقيقة');
  reads(en.duration(119.7), '2 h');
  reads(ar.duration(0.4), 'أقل من دقيقة');
});

test('a countdown reaches zero only when the time is over', () => {
  const shown = [3_905_000, 3_600_000, 59_001, 1, 0, -5000].map(en.countdown);
  assert.deepEqual(shown, ['1:05:05', '60:00', '1:00', '0:01', '0:00', '0:00']);
});

const ownZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
after(() => (process.env.TZ = ownZone));

for (const zone of ['America/Los_Angeles', 'Pacific/Kiritimati', 'Africa/Cairo']) {
  test(`a device in ${zone} shows Cairo's time across both clock changes`, () => {
    process.env.TZ = zone;
    assert.equal(new Intl.DateTimeFormat().resolvedOptions().timeZone, zone);
    const format = formatIn('en');

    reads(format.dateTime('2027-04-29T21:59:00Z'), 'Thu, 29 Apr, 11:59 PM');
    reads(format.dateTime('2027-04-29T22:00:00Z'), 'Fri, 30 Apr, 1:00 AM');
    reads(format.dateTime('2027-10-28T20:59:00Z'), 'Thu, 28 Oct, 11:59 PM');
    reads(format.dateTime('2027-10-28T21:00:00Z'), 'Thu, 28 Oct, 11:00 PM');
    reads(format.dateTime('2027-10-28T22:00:00Z', '2027-10-28T21:30:00Z'), 'Tomorrow, 12:00 AM');
    reads(format.day('2027-04-29', '2027-04-29T22:00:00Z'), 'Yesterday');
    reads(format.fullDate('2026-12-31T22:00:00Z'), '1 Jan 2027');
    reads(formatIn('ar').dateTime('2027-01-10T10:05:00Z'), 'الأحد، 10 يناير، 12:05 م');
  });
}
