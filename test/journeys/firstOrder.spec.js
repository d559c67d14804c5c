import { expect, test } from '../browser/fixtures.js';
import { signIn } from '../browser/signIn.js';
import * as applicant from '../browser/signingUp.js';
import { postOrder } from '../support/orders.js';

const { areaRow, expectDocument, holding, photograph, tileOf } = applicant;

test('in Arabic, from a fresh install through one rejected document to the first offer', async ({ server, open }) => {
  const app = await open({ language: 'ar' });
  await signIn(app, server, '٠١٠١٢٣٤٥٦٧٨');
  await applicant.agreeToTerms(app);

  await app.field('signup:profile.name').fill('حسام عبد العزيز');
  await holding(app, 'radio', 'signup:vehicle.motorbike').click();
  await app.button('signup:profile.chooseArea').click();
  await app.field('search').fill('مدينه نصر');
  await areaRow(app, server.homeArea).click();
  await app.button('continue').click();

  await tileOf(app, 'id_front').click();
  await expect(app.text('permissions:camera.why')).toBeVisible();
  expect((await app.phone.get()).prompts).toEqual([]);
  await app.button('continue').click();
  await app.button('documents:use').click();
  await expect(app.button('documents:submit')).toBeDisabled();
  await photograph(app, 'id_back', 'vehicle_licence', 'personal_photo');
  await app.button('documents:submit').click();
  await expect(app.text('documents:review.title')).toBeVisible();

  const [{ id }] = (await server.ops.opsListApplications()).items;
  await applicant.rejectDocument(server, id, 'vehicle_licence', 'تاريخ الانتهاء مش باين');
  await expect(app.shown('تاريخ الانتهاء مش باين')).toBeVisible();
  await expect(app.button('documents:submit')).toBeDisabled();
  await photograph(app, 'vehicle_licence');
  await app.button('documents:submit').click();
  await expect(app.text('documents:review.title')).toBeVisible();
  await server.ops.opsApproveCaptain({ params: { id } });

  await applicant.openTraining(app);
  await app.button('training:watch', { number: 1 }).click();
  for (const number of [1, 2, 3]) {
    await expect(app.text('training:lesson', { number })).toBeVisible();
    await app.button(number < 3 ? 'training:nextLesson' : 'training:quiz.start').click();
  }
  await applicant.answerQuiz(app, server, { right: 10 });
  await app.button('training:passed.action').click();

  await app.button('home:goOnline').click();
  for (const permission of ['location', 'notifications']) {
    await expect(app.text(`permissions:${permission}.title`)).toBeVisible();
    await app.button('continue').click();
  }
  await expect(app.button('home:goOffline')).toBeVisible();
  await postOrder(server, { storeName: 'كشري الميدان' });
  await expect(app.text('offer:title')).toBeVisible();
  await expect(app.shown('كشري الميدان')).toBeVisible();
});

test('closing the app at any step of sign-up loses nothing', async ({ server, open }) => {
  const captain = await server.signIn('01112345678');
  const app = await open({ as: captain, language: 'en' });
  await applicant.agreeToTerms(app);

  await app.field('signup:profile.name').fill('Nader Fawzy');
  await holding(app, 'radio', 'signup:vehicle.bicycle').click();
  await app.button('signup:profile.chooseArea').click();
  await areaRow(app, server.homeArea).click();
  await expect(app.page.getByRole('button', { name: 'Nasr City' })).toBeVisible();
  await app.restart();
  await expect(app.field('signup:profile.name')).toHaveValue('Nader Fawzy');
  await app.button('continue').click();

  await photograph(app, 'id_front');
  await tileOf(app, 'id_back').click();
  await expect(app.button('documents:use')).toBeVisible();
  await app.restart();
  await expectDocument(app, 'id_front', 'uploaded');
  await expectDocument(app, 'id_back', 'unsent');
  await expect(tileOf(app, 'vehicle_licence')).toHaveCount(0);
  await photograph(app, 'id_back', 'personal_photo');
  expect((await app.phone.get()).photos).toHaveLength(3);

  await app.button('documents:submit').click();
  await expect(app.text('documents:review.title')).toBeVisible();
  await app.restart();
  await expect(app.text('documents:review.title')).toBeVisible();
  await server.ops.opsApproveCaptain({ params: { id: captain.id } });

  for (const part of [{ to: 4 }, { from: 4 }]) {
    await app.restart();
    await applicant.openTraining(app);
    await applicant.openQuiz(app);
    await applicant.answerQuiz(app, server, { right: 10, ...part });
  }
  await expect(app.text('training:outOf', { number: 10, total: 10 })).toBeVisible();
});
