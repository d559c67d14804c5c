import { LEGAL_PAGES } from '@sekka/core/contract/ops/legal.js';
import { SIZES } from '../browser/openApp.js';
import { expectDocument, photograph } from '../browser/signingUp.js';
import { expect, test, walk } from '../browser/walk.js';
import { recordIdentity, reviewedCaptain } from '../support/documents.js';

walk((language) => {
  test('a reviewer records an identity and meets a match', async ({ server, openConsole, shot }) => {
    const old = await reviewedCaptain(server, { nationalId: '29805150101234', plate: 'س ص ع 1234' });
    await server.ops.opsSuspendCaptain({ params: old, body: { reason: 'مورّدش الكاش' } });
    const applicant = await server.newApplicant({ name: 'أحمد سمير عبد الله' });
    const desk = await openConsole({ as: 'support', path: `applications/${applicant.id}` });

    await desk.field('applications:identity.nationalId').fill('٢٩٨٠٥١٥٠١٠١٢٣٤');
    await desk.field('applications:identity.idExpiresOn').fill('٢٠٣١/٠١/٣١');
    await desk.field('applications:identity.plate').fill('١٢٣٤ سصع');
    await shot('typed');
    await desk.button('applications:approve').click();
    await expect(desk.text('applications:identity.saveFirst')).toBeVisible();
    await desk.button('applications:identity.save').click();
    await expect(desk.text('applications:matches.title')).toBeVisible();
    await expect(desk.field('applications:identity.nationalId')).toHaveValue('');
    await expect(desk.field('applications:identity.plate')).toHaveValue('س ص ع 1234');
    await shot('match');

    await desk.button('applications:approve').click();
    await desk.button('applications:matches.approve').click();
    await expect(desk.text('applications:queues.applicants.empty')).toBeVisible();

    await desk.page.goto(`/console/captains/${applicant.id}`);
    await desk.button('captains:move.title').click();
    await desk.field('captains:move.phone').fill('0122 000 0077');
    await desk.field('captains:move.reason').fill('الخط ضاع، وجه المكتب بالبطاقة');
    await shot('move');
    await desk.dialog().button('captains:move.title').click();
    await expect(desk.shown('012 2000 0077')).toBeVisible();
  });

  test('a working captain renews a document', async ({ server, open, openConsole, shot }) => {
    const captain = await reviewedCaptain(server, { idExpiresOn: '2027-03-20' });
    await recordIdentity(server, captain, { licenceExpiresOn: '2027-02-20' });
    const app = await open({ as: captain });
    await expect(app.text('documents:wanted.id')).toBeVisible();
    await shot('home');
    await app.button('documents:wanted.open').click();
    await expectDocument(app, 'vehicle_licence', 'due');
    await shot('due');
    await photograph(app, 'vehicle_licence');

    const desk = await openConsole({ as: 'support', path: 'applications?tab=lapsed' });
    await expect(desk.shown(captain.name)).toBeVisible();
    await shot('lapsed');
    await desk.shown(captain.name).click();
    await desk.field('applications:identity.licenceExpiresOn').fill('20/2/2030');
    await desk.button('applications:identity.save').click();
    await expect(desk.text('applications:identity.done')).toBeVisible();
    await desk.button('applications:accept').scrollIntoViewIfNeeded();
    await shot('retake');
    await desk.button('applications:accept').click();
    await expectDocument(app, 'vehicle_licence', 'approved');
  });

  test('the public pages', async ({ server, windows, theme, shot }) => {
    await server.ops.opsUpdateSettings({ body: { privacyEmail: 'privacy@sekka.test' } });
    const page = await windows.newPage({ viewport: SIZES.regular, locale: language, colorScheme: theme });
    await page.goto('/legal/terms');
    for (const name of LEGAL_PAGES) {
      await page.locator(`nav [href^="${name}"]`).click();
      await expect(page.locator('[aria-current]')).toHaveAttribute('href', `${name}?lang=${language}`);
      await shot(name);
    }
  });
});
