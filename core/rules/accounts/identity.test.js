import assert from 'node:assert/strict';
import { test } from 'node:test';
import { birthDateOf, parseNationalId, parsePlate } from './identity.js';

test('a national ID number is read however it is typed, and one that cannot exist is refused', () => {
  for (const typed of ['29805150101234', '٢ ٩٨٠٥١٥ ٠١ ٠١٢٣٤', '\u200f2980-5150-1012-34 ']) {
    assert.equal(parseNationalId(typed), '29805150101234');
  }
  for (const typed of [
    '2980515010123',
    '19805150101234',
    '29802300101234',
    '29813010101234',
    '29805159901234',
    'N/A',
  ]) {
    assert.equal(parseNationalId(typed), null, typed);
  }
  assert.deepEqual(['29805150101234', '30402298801234'].map(birthDateOf), ['1998-05-15', '2004-02-29']);
});

test('every spelling of a plate gives the same one', () => {
  for (const typed of ['أ هـ ى 1234', '١٢٣٤ اهي', 'ا-ه-ي | 12 34']) assert.equal(parsePlate(typed), 'ا ه ي 1234');
  assert.equal(parsePlate('٥٦٧٨٩'), '56789');
  for (const typed of ['AHY 1234', 'س ص ع', 'س 12 ص', '']) assert.equal(parsePlate(typed), null, typed);
});
