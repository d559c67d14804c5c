import { expect, test } from '../browser/fixtures.js';
import { photoNumber } from '../browser/photoNumber.js';
import { expectDocument, photograph, tileOf } from '../browser/signingUp.js';

test('a photo taken as the app is killed, and one taken with no signal, each reach their own document', async ({
  server,
  open,
}) => {
  const captain = await server.newCaptain({ status: 'pending_docs' });
  const app = await open({ as: captain });
  await photograph(app, 'id_front');

  await app.phone.set({ camera: 'killed' });
  await tileOf(app, 'id_back').click();
  await expect.poll(async () => (await app.phone.get()).photoToRecover).toBeTruthy();
  await app.restart();
  await app.button('documents:use').click();
  await expectDocument(app, 'id_back', 'uploaded');

  await app.phone.set({ network: false });
  await tileOf(app, 'vehicle_licence').click();
  await app.button('documents:use').click();
  await expect(app.text('documents:keptOnPhone')).toBeVisible();
  await app.phone.set({ network: true });
  await expectDocument(app, 'vehicle_licence', 'uploaded');

  const taken = (await captain.api.listDocuments()).items.slice(0, 3);
  expect(await Promise.all(taken.map(({ fileKey }) => photoNumber(captain, fileKey)))).toEqual([1, 2, 3]);
});
