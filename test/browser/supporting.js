/** A button that also shows a count or a second line. */
export const buttonWith = (app, key) => app.page.getByRole('button', { name: app.t(key) });

export async function goToChat(app) {
  await buttonWith(app, 'inbox:title').click();
  await buttonWith(app, 'support:chat.title').click();
}

export async function writeToSupport(app, text) {
  await app.field('support:chat.field').fill(text);
  await app.button('send').click();
}

export async function sendEmergency(app) {
  await app.button('emergency:alert').click();
  await app.button('emergency:confirm.yes').click();
}
