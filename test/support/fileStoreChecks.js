import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { startTestServer } from './server.js';

/** What every file store must do, as subtests of `t`. */
export async function checkFileStore(t, store) {
  await t.test('gives back what was put, whole or in part, until it is removed', async () => {
    const bytes = randomBytes(300_000);
    await store.put('clip.mp4', bytes, 'video/mp4');
    assert.deepEqual(await buffer(await store.read('clip.mp4')), bytes);
    assert.deepEqual(await buffer(await store.read('clip.mp4', { start: 0, end: 1 })), bytes.subarray(0, 2));
    assert.deepEqual(await buffer(await store.read('clip.mp4', { start: 70, end: 199 })), bytes.subarray(70, 200));
    assert.deepEqual(await Readable.from(store.keys()).toArray(), ['clip.mp4']);
    assert.ok(Math.abs((await store.writtenAt('clip.mp4')) - Date.now()) < 600_000);

    await store.remove('clip.mp4');
    await store.remove('clip.mp4');
    await assert.rejects(store.read('clip.mp4'));
    assert.equal(await store.writtenAt('clip.mp4'), undefined);
  });

  await t.test("holds an unused photo for 7 days, an order's for 90, and a document for longer", async (t) => {
    const server = await startTestServer({ adapters: { media: store } });
    t.after(server.stop);
    await server.ops.opsUpdateSettings({ body: { refreshTokenDays: 365 } });
    const captain = await server.newCaptain();
    const [unused, photo, document] = await Promise.all([1, 2, 3].map(() => captain.uploadPhoto()));
    await server.services.media.claim({ key: photo, captainId: captain.id, usedFor: 'delivered:1' });
    await server.services.media.claim({ key: document, captainId: captain.id, usedFor: 'id_front', document: true });
    const download = async (fileKey) => (await captain.api.getPhoto({ params: { fileKey } })).arrayBuffer();

    await server.advance(6 * 24 * 3600);
    assert.ok((await download(unused)).byteLength > 0);
    await server.advance(24 * 3600);
    await assert.rejects(store.read(unused));
    await server.advance(82 * 24 * 3600);
    assert.equal((await sharp(await download(photo)).metadata()).format, 'jpeg');
    await server.advance(24 * 3600);
    await assert.rejects(download(photo), { status: 404 });
    await assert.rejects(store.read(photo));
    assert.ok((await download(document)).byteLength > 0);
  });
}
