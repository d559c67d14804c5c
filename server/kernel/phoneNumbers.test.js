import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dialable, firstPhoneIn } from './phoneNumbers.js';

test('the first number that can be dialled is read from what stores and customers write', () => {
  const cases = {
    '+44 (0)7700 900123': '+447700900123',
    '0044 7700 900123': '+447700900123',
    '+1.202.555.0143': '+12025550143',
    '02 2345 6789': '+20223456789',
    '+20 3 4812345': '+2034812345',
    '02 2345 6789 ext 12': '+20223456789',
    '٠٢ ٢٣٤٥ ٦٧٨٩ داخلي ١٢': '+20223456789',
    '0223456789 / 01012345678': '+20223456789',
    '23456789 / 01012345678': '+201012345678',
    '33456789 / 01012345678': '+201012345678',
    '١٩٩٩١': '19991',
    'Hotline 19991 or 01012345678': '19991',
    '01012345678 - 19991': '+201012345678',
    '01012345678-01112345678': '+201012345678',
    '23456789-01012345678': '+201012345678',
    '19991-01012345678': '19991',
    '23456789, 01112345678': '+201112345678',
    '123, 011 1234 5678': '+201112345678',
    '010-19991-22': null,
    23456789: null,
    // A Giza number with no area code. With a 0 in front it would ring a stranger in Alexandria.
    35712345: null,
    '010 19991 22': null,
    'N/A': null,
    '0000000000': null,
  };
  for (const [text, number] of Object.entries(cases)) assert.equal(firstPhoneIn(text), number, text);
});

test('a number that cannot be dialled is refused with its real cause, under one code', () => {
  const causes = { 23456789: /area code/, '+4412': /country/, '0101234567': /11 digits/, 'N/A': /landline/ };
  for (const [text, cause] of Object.entries(causes)) {
    assert.throws(
      () => dialable(text, 'customerPhone'),
      (refusal) => refusal.code === 'invalid_phone' && cause.test(refusal.describe('en').fields.customerPhone),
      text,
    );
  }
});
