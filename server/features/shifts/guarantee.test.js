import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { lossIfPassing } from '@sekka/core/rules/shifts/guarantee.js';
import {
  acceptedOrder,
  answerOffer,
  cancelOrder,
  deliveredOrder,
  offerOf,
  postOrder,
  stepTo,
  workingCaptain,
} from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';
import { bookedShift, checkedIn, readBooking, spendMinutes } from '../../../test/support/shifts.js';

const server = await startTestServer();
after(server.stop);

const AN_HOUR = { hours: 1 };
const CONDITIONS = { hours: 1, minAttendancePct: 80, maxPassedOffers: 3 };
const north = ({ area: { centre } }, km) => ({ lat: centre.lat + km / 111, lng: centre.lng });

async function onShift(terms) {
  const captain = await workingCaptain(server, { language: 'en' });
  return [captain, await checkedIn(server, captain, terms)];
}

/** The top-up, why there is none, and the attendance to the nearest 5%. */
async function outcomeOf(captain, booking) {
  const { status, topUpEgp, guaranteeLoss, attendancePct } = await readBooking(captain, booking);
  assert.equal(status, 'completed');
  return [topUpEgp, guaranteeLoss, 5 * Math.round(attendancePct / 5)];
}

async function passAnOffer(captain, how = 'declined') {
  await captain.moveTo(captain.area.centre);
  const order = await postOrder(server, { at: captain.area.centre });
  const offer = await offerOf(captain, order);
  if (how === 'declined') await answerOffer(captain, offer, 'declined');
  if (how === 'handed back') {
    await answerOffer(captain, offer, 'accepted');
    await captain.api.handBack({ params: order, body: { reason: 'vehicle_issue' } });
  }
  if (how === 'missed') await server.advance(45);
  await cancelOrder(server, order);
}

test('checking in 90 seconds before the end earns no guarantee, unless the captain makes a trip', async () => {
  const terms = { inHours: -3.975 };
  const [[idle, idles], [busy, works]] = [await onShift(terms), await onShift(terms)];
  assert.equal(idles.guaranteeLoss, 'no_trip_low_attendance');
  await deliveredOrder(server, busy);
  await server.advance(120);
  assert.deepEqual(await outcomeOf(idle, idles), [0, 'no_trip_low_attendance', 0]);
  assert.deepEqual(await outcomeOf(busy, works), [260, null, 0]);
  assert.match((await idle.api.listNotifications()).items[0].body, /no trip and attended under a quarter/);
});

test('with no conditions and no trip, the third passed offer costs the guarantee; a withdrawn one is not passed', async () => {
  const [[choosy, lost], [unlucky, kept]] = [await onShift(AN_HOUR), await onShift(AN_HOUR)];
  for (const how of ['withdrawn', 'declined', 'withdrawn', 'missed']) await passAnOffer(unlucky, how);
  for (const how of ['declined', 'missed']) await passAnOffer(choosy, how);
  assert.equal(lossIfPassing(await readBooking(choosy, lost)), 'no_trip_passed_offers');
  await passAnOffer(choosy);
  await spendMinutes(server, 60, [choosy], [unlucky]);
  assert.deepEqual(await outcomeOf(choosy, lost), [0, 'no_trip_passed_offers', 100]);
  assert.deepEqual(await outcomeOf(unlucky, kept), [300, null, 100]);
  assert.equal((await readBooking(unlucky, kept)).passedOffers, 2);
});

test('one passed offer over the stated most pays the bonus but no guarantee', async () => {
  const [captain, booking] = await onShift(CONDITIONS);
  await deliveredOrder(server, captain);
  const warnings = [];
  for (let passed = 0; passed < 5; passed++) {
    warnings.push(lossIfPassing(await readBooking(captain, booking)));
    await passAnOffer(captain, passed === 1 ? 'handed back' : 'declined');
  }
  assert.deepEqual(warnings, [null, null, null, 'passed_offers', null]);
  await spendMinutes(server, 60, [captain]);
  assert.deepEqual(await outcomeOf(captain, booking), [0, 'passed_offers', 100]);
  assert.equal((await readBooking(captain, booking)).bonusEgp, 10);
});

test('time far outside the area or on a mocked fix is no attendance, but drift across its edge is', async () => {
  const crew = await Promise.all([1, 2, 3, 4].map(() => onShift(CONDITIONS)));
  const [leaver, mocker, drifter, vanisher] = crew.map(([captain]) => captain);
  await spendMinutes(server, 30, [leaver], [mocker], [drifter], [vanisher]);
  await vanisher.moveTo(north(vanisher, 47));
  const phones = [
    [leaver, north(leaver, 47)],
    [mocker, { ...north(mocker, 0), mocked: true }],
    [drifter, north(drifter, 5.7)],
  ];
  await spendMinutes(server, 1, ...phones);
  const absences = await Promise.all(crew.map(async (member) => (await readBooking(...member)).absence));
  assert.deepEqual(absences, ['outside', 'mocked', null, 'outside']);

  await spendMinutes(server, 29, ...phones);
  const lost = [0, 'low_attendance', 50];
  assert.deepEqual(await Promise.all(crew.map((member) => outcomeOf(...member))), [lost, lost, [300, null, 100], lost]);
});

test('a trip out of the area and the ride back are attendance, but staying out there is not', async () => {
  const crew = [await onShift({ ...CONDITIONS, hours: 2 }), await onShift({ ...CONDITIONS, hours: 2 })];
  const [[returner], [stayer]] = crew;
  const door = (captain) => [captain, north(captain, 10)];
  const trip = (captain) => acceptedOrder(server, captain, { dropLat: north(captain, 10).lat, distanceKm: 12 });
  const orders = [await trip(returner), await trip(stayer)];
  await spendMinutes(server, 30, door(returner), door(stayer));
  await Promise.all([stepTo(returner, orders[0], 'delivered'), stepTo(stayer, orders[1], 'delivered')]);
  await spendMinutes(server, 25, door(returner), door(stayer));
  await spendMinutes(server, 65, [returner], door(stayer));
  assert.deepEqual(await outcomeOf(...crew[0]), [260, null, 100]);
  assert.deepEqual(await outcomeOf(...crew[1]), [0, 'low_attendance', 50]);
});

test('check-in needs a fix that is under 2 minutes old and not mocked', async () => {
  const captain = await workingCaptain(server);
  const { centre } = captain.area;
  const params = await bookedShift(server, captain, { inHours: 0 });
  const checkIn = () => captain.api.checkIn({ params });
  await server.advance(120);
  await assert.rejects(checkIn(), { code: 'check_in_needs_position' });
  await captain.sendFixes({ ...centre, ageMs: 40 * 60_000 }, { ...centre, accuracy: 2000 });
  await assert.rejects(checkIn(), { code: 'check_in_needs_position' });
  await captain.sendFixes({ ...centre, mocked: true });
  await assert.rejects(checkIn(), { code: 'check_in_mocked' });
  await captain.sendFixes(centre);
  assert.equal((await checkIn()).status, 'checked_in');
});

test('a captain who stays carries on into the next shift; one who has gone offline or away does not', async () => {
  const crew = [];
  while (crew.length < 3) {
    const [captain, first] = await onShift({ hours: 0.5 });
    crew.push([captain, await bookedShift(server, captain, { ...CONDITIONS, hours: 0.5, start: first.shift.end })]);
  }
  const [stays, quits, leaves] = crew.map(([captain]) => captain);
  await spendMinutes(server, 25, [stays], [quits], [leaves]);
  await quits.goOffline();
  await spendMinutes(server, 8, [stays], [leaves, north(leaves, 47)]);
  const statuses = () => Promise.all(crew.map(async (member) => (await readBooking(...member)).status));
  assert.deepEqual(await statuses(), ['checked_in', 'booked', 'booked']);

  assert.equal((await deliveredOrder(server, stays)).shiftBookingId, crew[0][1].id);
  await spendMinutes(server, 28, [stays]);
  assert.deepEqual(await statuses(), ['completed', 'no_show', 'no_show']);
  assert.deepEqual(await outcomeOf(...crew[0]), [260, null, 100]);
});
