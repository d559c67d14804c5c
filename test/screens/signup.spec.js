import { becomePhone } from '../browser/openApp.js';
import {
  agreeToTerms,
  areaRow,
  expectDocument,
  holding,
  photograph,
  rejectDocument,
  tileOf,
} from '../browser/signingUp.js';
import { expect, test, walk } from '../browser/walk.js';

const TYPED = {
  ar: { name: 'حسام عبد العزيز', reason: 'الصورة مهزوزة وتاريخ الانتهاء مش باين' },
  en: { name: 'Hossam Abdelaziz', reason: 'The photo is blurred and the expiry date cannot be read' },
};

walk((language) => {
  test('terms, profile and the area picker', async ({ server, open, shot }) => {
    const app = await open({ as: await server.signIn('01012345678') });
    await expect(app.text('signup:terms.title')).toBeVisible();
    await shot('terms');
    await agreeToTerms(app);

    await app.button('continue').click();
    await expect(app.text('signup:profile.areaMissing')).toBeVisible();
    await shot('profile-errors');
    await app.button('signup:profile.chooseArea').click();
    await expect(areaRow(app, server.homeArea)).toBeVisible();
    await shot('areas');
    await app.field('search').fill('sinai');
    await expect(app.text('areas:unserved')).toBeVisible();
    await shot('areas-coming-soon');
    await app.field('search').fill('nasr');
    await areaRow(app, server.homeArea).click();

    await app.field('signup:profile.name').fill(TYPED[language].name);
    await holding(app, 'radio', 'signup:vehicle.motorbike').click();
    await shot('profile');
  });

  test('documents', async ({ server, open, shot }) => {
    const { name, reason } = TYPED[language];
    const captain = await server.newCaptain({ status: 'pending_docs', name });
    const app = await open({ as: captain });
    await photograph(app, 'id_front');
    await tileOf(app, 'id_back').click();
    await expect(app.button('documents:use')).toBeVisible();
    await shot('document-preview');

    await app.phone.set({ network: false });
    await app.button('documents:use').click();
    await expect(app.text('documents:keptOnPhone')).toBeVisible();
    await shot('documents-no-network');
    await app.phone.set({ network: true });
    await expectDocument(app, 'id_back', 'uploaded');
    await shot('documents');

    await photograph(app, 'vehicle_licence', 'personal_photo');
    await app.button('documents:submit').click();
    await expect(app.text('documents:review.title')).toBeVisible();
    await shot('under-review');
    await holding(app, 'button', 'signup:payoutHint').click();
    await app.page.getByPlaceholder('name@instapay').fill('hossam@instapay');
    await app.button('save').click();
    await expect(app.text('transfers:method.saved')).toBeVisible();
    await server.ops.opsReviewDocument({ params: { id: captain.id, kind: 'id_front' }, body: { status: 'approved' } });
    await rejectDocument(server, captain.id, 'vehicle_licence', reason);
    await expectDocument(app, 'vehicle_licence', 'rejected');
    await shot('rejected');

    await becomePhone(app.page, 'compact');
    const expectReasonInView = () => expect(app.shown(reason).last()).toBeInViewport({ ratio: 1 });
    await expectReasonInView();
    await tileOf(app, 'vehicle_licence').click();
    await expect(app.page.getByRole('dialog').getByText(reason)).toBeInViewport({ ratio: 1 });
    await shot('retake-preview');
    await app.button('documents:use').click();
    await expectDocument(app, 'vehicle_licence', 'uploaded');
    await expectReasonInView();
    await shot('retaken');
  });
});
