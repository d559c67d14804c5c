import sharp from 'sharp';
import { expectTask, openDelivery } from '../browser/delivering.js';
import { expect, test } from '../browser/fixtures.js';

test('a grainy 5-megapixel file from the chooser is compressed to 130 KB before it is sent', async ({
  server,
  open,
}) => {
  const { app, onServer } = await openDelivery({ server, open }, 'at_store');
  const noise = { type: 'gaussian', mean: 128, sigma: 80 };
  const buffer = await sharp({ create: { width: 1920, height: 2560, channels: 3, noise } })
    .jpeg({ quality: 95 })
    .toBuffer();
  expect(buffer.length).toBeGreaterThan(2_000_000);

  await app.phone.set({ camera: 'chooser' });
  app.page.on('filechooser', (chooser) => chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }));
  const [upload] = await Promise.all([
    app.page.waitForRequest('**/media', { timeout: 60_000 }),
    app.button('delivery:next.picked_up').click(),
  ]);

  expect(Number(await upload.headerValue('content-length'))).toBeLessThan(135_000);
  await expectTask(app, 'picked_up');
  await expect.poll(async () => (await onServer()).status).toBe('picked_up');
});
