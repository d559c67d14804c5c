import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reasonInWords } from './reasons.js';

test("a reason's code is never shown raw, and a person's own words are left alone", () => {
  assert.equal(reasonInWords('customer_changed_mind', 'ar'), 'العميل غيّر رأيه');
  assert.equal(reasonInWords('NO_CAPTAIN_FOUND', 'en'), 'No captain was found');
  assert.equal(reasonInWords('KITCHEN_ON_FIRE', 'en'), 'Kitchen on fire');
  for (const own of ['العميل سافر', 'See ticket A_12', 'constructor']) assert.equal(reasonInWords(own, 'ar'), own);
});
