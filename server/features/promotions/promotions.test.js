import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { SAMPLE_PROMOTIONS } from '../../../dev/backend/seeds/promotions.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const march = (day) => `2027-03-0${day}T00:00:00Z`;
const promotion = (fields) => ({ ...SAMPLE_PROMOTIONS[0], startsAt: march(1), endsAt: march(4), ...fields });
const publish = (fields) => server.ops.opsCreatePromotion({ body: promotion(fields) });
const titlesFor = async (captain) => (await captain.api.listPromotions()).items.map(({ titleEn }) => titleEn);

test('a captain sees the promotions of their area between their dates, ending soonest first', async () => {
  const area = await server.newArea();
  const [inside, outside] = [await server.newCaptain({ areaId: area.id }), await server.newCaptain()];
  await publish({ titleEn: 'Everywhere' });
  await publish({ titleEn: 'Here', areaIds: [area.id], endsAt: march(2) });
  await publish({ titleEn: 'Later', startsAt: march(2), endsAt: march(3) });

  assert.deepEqual(await titlesFor(inside), ['Here', 'Everywhere']);
  assert.deepEqual(await titlesFor(outside), ['Everywhere']);
  assert.deepEqual(await titlesFor(await server.signIn('01098765432')), ['Everywhere']);
  await server.setClock(march(2));
  assert.deepEqual(await titlesFor(inside), ['Later', 'Everywhere']);
  await server.setClock(march(4));
  assert.deepEqual(await titlesFor(inside), []);
});

test('phones are told when a promotion is changed or taken down', async () => {
  const { id } = await publish({ endsAt: march(9) });
  const captain = await server.newCaptain();
  const phone = await captain.connect();

  await server.ops.opsUpdatePromotion({ params: { id }, body: promotion({ titleEn: 'Reworded', endsAt: march(9) }) });
  await phone.next('promotions_changed');
  assert.ok((await titlesFor(captain)).includes('Reworded'));
  await server.ops.opsDeletePromotion({ params: { id } });
  await phone.next('promotions_changed');
  assert.ok(!(await titlesFor(captain)).includes('Reworded'));
  await assert.rejects(server.ops.opsDeletePromotion({ params: { id } }), { status: 404 });
});

test('a promotion needs both languages, dates in order and real areas', async () => {
  await assert.rejects(publish({ titleAr: ' ' }), { status: 400 });
  await assert.rejects(publish({ startsAt: march(5) }), { status: 400, message: /end must come after/ });
  await assert.rejects(publish({ areaIds: [randomUUID()], endsAt: march(9) }), { status: 404 });
});

test('a promotion that has already ended is not published', async () => {
  const [startsAt, endsAt] = ['2027-02-01T00:00:00Z', '2027-02-02T00:00:00Z'];
  await assert.rejects(publish({ startsAt, endsAt }), { status: 400, code: 'promotion_already_ended' });
});
