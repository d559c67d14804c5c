import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const read = async (page, lang) => (await server.api.getLegalPage({ params: { page }, query: { lang } })).text();

test('the terms page shows the newest terms to anyone, as text, in the language asked for', async () => {
  await server.ops.opsPublishTerms({ body: { textAr: '# الكاش\nنص', textEn: '# Cash\n<script>alert(1)</script>' } });
  assert.match(await read('terms'), /lang="en" dir="ltr".*Version 2.*<h2>Cash<\/h2><p>&lt;script&gt;/s);
  assert.match(await read('terms', 'ar'), /lang="ar" dir="rtl".*<h2>الكاش<\/h2>/s);
  await assert.rejects(read('other'), { status: 404 });
});

test('the privacy and deletion pages give the periods and the address that are set', async () => {
  assert.doesNotMatch(await read('delete-account'), /mailto/);
  await server.ops.opsUpdateSettings({ body: { trailDays: 7, privacyEmail: 'privacy@sekka.test' } });
  assert.match(await read('delete-account'), /mailto:privacy@sekka.test/);
  assert.match(await read('privacy'), /route for 7 days/);
  assert.match(await read('privacy', 'ar'), /المشوار 7 أيام/);
});
