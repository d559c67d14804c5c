import { agreeToTerms, expectDocument } from '../browser/signingUp.js';
import { expect, test, walk } from '../browser/walk.js';

const TYPED = {
  ar: { name: 'عبد الرحمن محمد الشناوي', reason: 'شكوى من عميل بنراجعها' },
  en: { name: 'Abdelrahman El Shennawy', reason: 'A complaint from a customer is being looked into' },
};

walk((language) => {
  test('the account and settings', async ({ server, open, shot }) => {
    const { name, reason } = TYPED[language];
    const captain = await server.newApplicant({ name, trainingPassed: true });
    const params = { id: captain.id };
    await server.ops.opsApproveCaptain({ params });
    const app = await open({ as: captain });
    await app.tab('shell:tabs.Account').click();
    await expect(app.text('account:workStatus.active')).toBeVisible();
    await shot('account');

    await app.button('documents:title').click();
    await expectDocument(app, 'id_front', 'approved');
    await shot('documents');
    await app.button('back').click();

    const { textAr, textEn } = await server.api.getTerms();
    await server.ops.opsPublishTerms({ body: { textAr: `${textAr}\nشكرًا.`, textEn: `${textEn}\nThank you.` } });
    await expect(app.text('signup:terms.changed.title')).toBeVisible();
    await shot('new-terms');
    await app.button('signup:terms.changed.read').click();
    await agreeToTerms(app);

    await app.button('settings:title').first().click();
    await expect(app.radio('settings:theme.system')).toBeChecked();
    await shot('settings');
    await app.button('settings:deletion.open').click();
    await shot('deletion-question');
    await app.button('settings:deletion.confirm').click();
    await app.button('settings:deletion.withdraw').scrollIntoViewIfNeeded();
    await shot('deletion-requested');

    await app.button('back').click();
    await server.ops.opsSuspendCaptain({ params, body: { reason } });
    await app.text('account:workStatus.suspended').scrollIntoViewIfNeeded();
    await shot('suspended');
  });
});
