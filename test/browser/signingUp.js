import { quizAnswers } from '../support/quiz.js';
import { expect } from './fixtures.js';

/** A record's text in the app's language. */
export const wordingOf = (app, record, field = 'text') => record[field + (app.language === 'ar' ? 'Ar' : 'En')];

/** A control whose name holds these words and more, such as a card with a title and a status. */
export const holding = (app, role, key, values) => app.page.getByRole(role, { name: app.t(key, values) });

export async function scrollTerms(app, pixels) {
  await expect(app.button('signup:terms.agree')).toBeVisible();
  await app.page.mouse.move(160, 300);
  await app.page.mouse.wheel(0, pixels);
}

export async function agreeToTerms(app) {
  await scrollTerms(app, 10_000);
  await app.button('signup:terms.agree').click();
}

export const areaRow = (app, area) => app.page.getByRole('radio', { name: wordingOf(app, area, 'name') });
export const tileOf = (app, kind) => holding(app, 'button', `documents:kind.${kind}`);

export const expectDocument = (app, kind, state) =>
  expect(tileOf(app, kind).getByText(app.t(`documents:state.${state}`), { exact: true })).toBeVisible();

export async function photograph(app, ...kinds) {
  for (const kind of kinds) {
    await tileOf(app, kind).click();
    await app.button('documents:use').click();
    await expectDocument(app, kind, 'uploaded');
  }
}

export async function rejectDocument({ ops }, id, kind, reason) {
  await ops.opsReviewDocument({ params: { id, kind }, body: { status: 'rejected', reason } });
  await ops.opsRejectCaptain({ params: { id } });
}

export const openTraining = (app) => holding(app, 'button', 'home:training.title').click();
export const openQuiz = (app) => holding(app, 'button', 'training:quiz.rule', { needed: 8, total: 10 }).click();

/** Answers the questions from `from` up to `to` as someone who gets the first `right` of the ten right. */
export async function answerQuiz(app, server, { right, from = 0, to = 10 }) {
  const answers = await quizAnswers(server, right);
  for (let place = from; place < to; place++) {
    await app.page.getByRole('radio', { name: wordingOf(app, answers[place].option), exact: true }).click();
    await app.button(place === 9 ? 'training:quiz.finish' : 'training:quiz.next').click();
  }
}
