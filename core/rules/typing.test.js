import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatMobile, parseMobile, searchKey } from './typing.js';

test('a mobile number reads the same with any prefix, digits, separators and direction marks', () => {
  const spelling = fc.record({
    national: fc.stringMatching(/^1[0125][0-9]{8}$/),
    prefix: fc.constantFrom('', '0', '20', '+20', '0020', '+20 0', '(+20) ', '+2 0'),
    digits: fc.constantFrom('0123456789', '٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'),
    noise: fc.array(fc.constantFrom('', ' ', '-', '(', ')', '\u00a0', '\u200f', '\u202a', '\u2066'), { minLength: 1 }),
  });
  const readsTheSame = ({ national, prefix, digits, noise }) => {
    const typed = [...(prefix + national)].map((sign, at) => noise[at % noise.length] + (digits[sign] ?? sign));
    assert.equal(parseMobile(typed.join('')), `+20${national}`);
  };
  fc.assert(fc.property(spelling, readsTheSame), { seed: 20, numRuns: 500 });
});

test('what is not an Egyptian mobile is not read as one', () => {
  for (const typed of ['', '0101234567', '010123456789', '01312345678', '+11012345678', '0223456789', '010l2345678']) {
    assert.equal(parseMobile(typed), null, typed);
  }
});

test('a mobile is shown in groups', () => assert.equal(formatMobile('+201012345678'), '010 1234 5678'));

test('spellings of one name share a search key', () => {
  assert.equal(searchKey('الإسكندريّة'), searchKey(' الاسكندريه'));
  assert.equal(searchKey('کشری ا\ufef7مير'), searchKey('كشري الامير'));
  assert.equal(searchKey('Kafr El-Sheikh'), searchKey('kafr  el sheikh'));
});
