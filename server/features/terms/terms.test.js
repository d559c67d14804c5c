import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { blocksOf } from '@sekka/core/format/prose.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

test('a new database has terms with the same sections in both languages', async () => {
  const { version, textAr, textEn } = await server.api.getTerms();
  const outline = (text) => blocksOf(text).map(({ heading }) => heading);
  assert.equal(version, 1);
  assert.ok(outline(textEn).length > 20);
  assert.deepEqual(outline(textAr), outline(textEn));
});

test('new terms reach the phones, stop nobody working, and each acceptance is recorded', async () => {
  const newcomer = await server.signIn('01055500001');
  assert.equal(newcomer.termsVersion, null);
  assert.equal((await newcomer.api.acceptTerms()).termsVersion, 1);

  const working = await server.newCaptain();
  const socket = await working.connect();
  const body = { textAr: '# جديد\nنص', textEn: '# New\nText' };
  await server.ops.opsPublishTerms({ body });
  assert.deepEqual(await socket.next('terms'), { version: 2 });
  await working.goOnline();
  await assert.rejects(server.ops.opsPublishTerms({ body }), { code: 'terms_unchanged' });

  await assert.rejects(newcomer.api.acceptTerms({ body: { version: 1 } }), { status: 409, code: 'terms_changed' });
  assert.equal((await newcomer.api.acceptTerms({ body: { version: 2 } })).termsVersion, 2);
  const accepted = server.db('termsAcceptances').where({ captainId: newcomer.id }).orderBy('version');
  assert.deepEqual(await accepted.pluck('version'), [1, 2]);
  assert.equal((await server.newCaptain()).termsVersion, 2);
});
