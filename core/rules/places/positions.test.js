import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isTooFast, judgeFix } from './positions.js';

const KM_A_DEGREE = 111.195;
const fix = (kmNorth, seconds, fields) => ({
  lat: 30 + kmNorth / KM_A_DEGREE,
  lng: 31.3,
  takenAt: seconds * 1000,
  ...fields,
});

test('0,0 and an accuracy worse than 1 km are ignored, even as a first fix', () => {
  assert.equal(judgeFix({ lat: 0, lng: 0, takenAt: 0 }), 'vague');
  assert.equal(judgeFix(fix(0, 0, { accuracy: 1001 })), 'vague');
  for (const accuracy of [1000, 0, null, undefined]) assert.equal(judgeFix(fix(0, 0, { accuracy })), 'believed');
});

test('a jump is both over 5 km and faster than 200 km/h', () => {
  assert.equal(judgeFix(fix(4.9, 0), fix(0, 0)), 'believed');
  assert.equal(judgeFix(fix(5.1, 0), fix(0, 0)), 'jump');
  assert.equal(judgeFix(fix(10, 179), fix(0, 0)), 'jump');
  assert.equal(judgeFix(fix(10, 181), fix(0, 0)), 'believed');
});

test('a second fix within 1 km of a jump is believed', () => {
  assert.equal(judgeFix(fix(37.9, 20), fix(0, 0), fix(37, 10)), 'believed');
  assert.equal(judgeFix(fix(38.1, 20), fix(0, 0), fix(37, 10)), 'jump');
});

test('a fix that arrives after a newer one is ignored', () => {
  assert.equal(judgeFix(fix(0, 5), fix(0, 6)), 'superseded');
});

test('each vehicle has a top speed, and drift is no speed at all', () => {
  assert.equal(isTooFast(1, 4000, 'car'), true);
  assert.equal(isTooFast(3, 120_000, 'bicycle'), true);
  assert.equal(isTooFast(3, 120_000, 'motorbike'), false);
  assert.equal(isTooFast(0.25, 0, 'bicycle'), false);
});
