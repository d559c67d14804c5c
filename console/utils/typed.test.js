import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calendarFromOffsets } from '@sekka/core/rules/time.js';
import { parsePlace } from './places.js';
import { parseDate, parseDateTime, parseNumber, parseTime, writeDateTime } from './typed.js';

function reads(parse, value, ...spellings) {
  for (const text of spellings) assert.deepEqual(parse(text), value, text);
}

test('numbers', () => {
  reads(parseNumber, 2.5, '2.5', '2,5', '٢٫٥', ' ۲.۵ ', '\u200f2.50%');
  reads(parseNumber, 1250, '1,250', '1 250', '١٬٢٥٠');
  reads(parseNumber, 0.125, '0,125', '.125');
  reads(parseNumber, null, 'two', '1.2.3', '-4', '1e3', '.', '2 5');
});

test('dates have the day first, and must exist', () => {
  reads(parseDate, '2027-02-01', '1/2/2027', '01-02-27', '٢٠٢٧/٢/١', '1.2.2027', '2027-02-01');
  reads(parseDate, '2027-04-01', '1 Apr 2027', '01-Apr-27', 'April 1, 2027', '١ ابريل ٢٠٢٧', '1\\4\\2027', '1 4 2027');
  reads(parseDate, null, '1 Ju 2027', '1 Smarch 2027', '30/2/2027', '2/13/2027', '1/2', '1/2/7', 'tomorrow');
});

test('times', () => {
  reads(parseTime, '14:30', '14:30', '1430', '2:30 PM', '2.30pm', '٢:٣٠ م', '2:30 مساءً');
  reads(parseTime, '00:00', '0', '12 am', '١٢ ص');
  reads(parseTime, '12:00', '12', '12 pm');
  reads(parseTime, null, '25:00', '9:75', '14 pm', '9:5');
});

test("a date and time are on Cairo's clock, in winter and in summer", () => {
  const calendar = calendarFromOffsets([
    { from: '2027-01-01T00:00:00Z', offsetMinutes: 120 },
    { from: '2027-04-29T22:00:00Z', offsetMinutes: 180 },
  ]);
  const parse = (text) => parseDateTime(text, calendar, Date.parse('2027-01-25T10:00:00Z'));
  reads(parse, '2027-01-25T12:30:00.000Z', '14:30', '٢:٣٠ م', '25 Jan 2027, 2:30 pm');
  reads(parse, '2027-01-25T12:30:00.000Z', '25/1/2027 14:30', '٢٥/١/٢٠٢٧، ٢:٣٠ م', '2027-01-25T14:30');
  reads(parse, '2027-06-30T22:00:00.000Z', '1/7/2027 1 am', writeDateTime('2027-06-30T22:00:00Z', calendar));
  reads(parse, null, '25/1/2027', '25 1 2027', '2:30');
});

test('a place is read from coordinates and from map links, where the pin comes before the view', () => {
  reads(
    parsePlace,
    { lat: 30.05, lng: 31.35 },
    '30.05, 31.35',
    '(30.05 31.35)',
    '٣٠٫٠٥، ٣١٫٣٥',
    '30,05; 31,35',
    '30,05, 31,35',
    '30.05° N, 31.35° E',
    `30°03'00.0"N 31°21'00.0"E`,
    'https://maps.google.com/maps?q=30.05%2C31.35&z=17',
    'https://www.google.com/maps/@30.05,31.35,15z',
    'https://www.google.com/maps/place/x/@30.1,31.2,15z/data=!3m1!3d30.05!4d31.35',
    'geo:30.05,31.35',
  );
  reads(parsePlace, null, 'https://maps.app.goo.gl/AbC123', '30.05', '30,31', 'مدينة نصر');
});
