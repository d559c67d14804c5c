import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PHOTO_QUOTA } from '@sekka/core/rules/limits.js';
import sharp from 'sharp';
import { captainClient } from '../../support/captainClient.js';
import { samplePhoto } from '../../support/photos.js';
import { throwAway, throwawayDatabaseUrl } from '../../support/server.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { isQuick } from '../mode.js';

const MB = 2 ** 20;
const LARGE_IMAGES = isQuick ? 6 : 12;

test('an account that nobody has approved floods the server with uploads', async (t) => {
  const databaseUrl = throwawayDatabaseUrl();
  const server = await startServerProcess({ databaseUrl });
  t.after(() => server.kill().then(() => throwAway(databaseUrl)));
  const [{ id: areaId }] = (await server.api.listAreas()).items;
  const newCaptain = async (status) =>
    captainClient(server, await server.api.devMakeCaptain({ body: { areaId, status } }));
  const [stranger, captain] = [await newCaptain('pending_docs'), await newCaptain()];

  await t.test(`${LARGE_IMAGES} PNGs of 25 megapixels take bounded memory, and no other captain waits`, async () => {
    const create = { width: 5000, height: 5000, channels: 4, background: '#f808' };
    const file = await sharp({ create }).png({ progressive: true }).toBuffer();
    const before = (await server.memory()).peak;
    let done = 0;
    const flood = Array.from({ length: LARGE_IMAGES }, () => stranger.api.uploadPhoto({ file }).then(() => done++));
    await Promise.race(flood);
    await captain.api.getMe();
    await captain.uploadPhoto();
    assert.ok(done <= 2, `The captain waited for ${done - 1} large images`);

    await Promise.all(flood);
    const growth = ((await server.memory()).peak - before) / MB;
    t.diagnostic(`Peak memory grew by ${Math.round(growth)} MB`);
    assert.ok(growth < 300);
  });

  await t.test('of 100 MB only the quota is taken, which costs no other captain and lasts a day', async () => {
    const file = Buffer.concat([await samplePhoto()], MB);
    const outcomes = [];
    for (let sent = 0; sent < (isQuick ? 30 : 100); sent++) {
      outcomes.push(
        await stranger.api.uploadPhoto({ file }).then(
          () => 'taken',
          ({ code }) => code,
        ),
      );
    }
    assert.deepEqual([...new Set(outcomes)], ['taken', 'too_many_photos']);
    assert.ok(outcomes.lastIndexOf('taken') < PHOTO_QUOTA.bytes / MB);
    await captain.uploadPhoto();
    await server.api.devMoveClock({ body: { advanceSeconds: 86_400 } });
    await stranger.uploadPhoto();
  });
});
