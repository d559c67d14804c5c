import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { samplePhoto } from '../../../test/support/photos.js';
import { startTestServer } from '../../../test/support/server.js';
import { createLogger } from '../../adapters/logger.js';

const server = await startTestServer({ logger: createLogger('silent') });
after(server.stop);
const captain = await server.newCaptain();

const picture = (width, height) => sharp({ create: { width, height, channels: 3, background: 'orange' } });
const upload = async (file, idempotencyKey) => captain.api.uploadPhoto({ file: await file, idempotencyKey });

test('a photo is stored upright and without its metadata', async () => {
  const tagged = picture(60, 40).withMetadata({ orientation: 6, exif: { IFD0: { Artist: 'where I live' } } });
  const params = await upload(tagged.jpeg().toBuffer());
  const stored = await sharp(await (await captain.api.getPhoto({ params })).arrayBuffer()).metadata();
  assert.deepEqual([stored.width, stored.height, stored.exif], [40, 60, undefined]);
});

test('an upright photo keeps its very pixels, and loses its tags, its comment and what follows its end', async () => {
  const grain = { width: 200, height: 150, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 60 } };
  const tagged = sharp({ create: grain }).withExif({ IFD0: { Artist: 'where I live' } });
  const comment = Buffer.from('\xff\xfe\x00\x0ewhere I live', 'latin1');

  for (const progressive of [false, true]) {
    const jpeg = await tagged.jpeg({ progressive }).toBuffer();
    const params = await upload(Buffer.concat([jpeg.subarray(0, 2), comment, jpeg.subarray(2), comment]));
    const stored = Buffer.from(await (await captain.api.getPhoto({ params })).arrayBuffer());
    assert.ok(!stored.includes('where I live'));
    if (!progressive) assert.deepEqual(await sharp(stored).raw().toBuffer(), await sharp(jpeg).raw().toBuffer());
  }
});

test('what is no photo, or too large a one, is refused with the reason', async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const cutShort = (await picture(900, 900).jpeg().toBuffer()).subarray(0, 1500);
  for (const file of [Buffer.from('hello'), Buffer.alloc(0), Buffer.from(svg), cutShort]) {
    await assert.rejects(upload(file), { status: 415, code: 'not_an_image' });
  }
  for (const bytes of [2 ** 20 + 1, 3 * 2 ** 20]) {
    await assert.rejects(upload(Buffer.alloc(bytes)), { status: 413, code: 'too_large', limit: '1 MB' });
  }
  await assert.rejects(upload(picture(5100, 5000).jpeg().toBuffer()), { status: 413, code: 'too_many_pixels' });
  await assert.rejects(captain.api.uploadPhoto({ body: {} }), { status: 400, code: 'file_required' });
});

test('a JPEG that has its headers and no picture is refused, and a dark photo is not', async () => {
  const grain = { width: 1280, height: 960, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 10 } };
  const jpeg = await sharp({ create: grain }).jpeg().toBuffer();
  const scanAt = jpeg.indexOf('ffda', 'hex') + 14;
  for (const scan of [Buffer.alloc(0), Buffer.from('hello'), jpeg.subarray(scanAt, scanAt + 3000)]) {
    const hollow = Buffer.concat([jpeg.subarray(0, scanAt), scan, jpeg.subarray(-2)]);
    await assert.rejects(upload(hollow), { status: 415, code: 'not_an_image' });
  }
  assert.ok((await upload(picture(1280, 960).linear(0, 3).jpeg().toBuffer())).fileKey);
});

test('a photo of exactly 1 MB is taken', async () => {
  assert.ok((await upload(Buffer.concat([await samplePhoto()], 2 ** 20))).fileKey);
});

test('a repeated upload gives the same key', async () => {
  const photo = await samplePhoto();
  const [first, second] = await Promise.all([upload(photo, 'again'), upload(photo, 'again')]);
  assert.deepEqual(second, first);
  assert.notDeepEqual(await upload(photo), first);
});

test('only the owner and support read a photo, and each view of a document is audited', async () => {
  const params = await upload(samplePhoto());
  await server.services.media.claim({ key: params.fileKey, captainId: captain.id, usedFor: 'id', document: true });
  await assert.rejects((await server.newCaptain()).api.getPhoto({ params }), { status: 404 });
  await assert.rejects((await server.newStaff('finance')).opsGetPhoto({ params }), { status: 403 });

  const support = await server.newStaff('support');
  assert.equal((await support.opsGetPhoto({ params })).headers.get('content-type'), 'image/jpeg');
  const audited = await server.db('auditEntries').where({ action: 'viewDocument' }).select('staffId', 'subjectId');
  assert.deepEqual(audited, [{ staffId: support.member.id, subjectId: captain.id }]);
});

test('a failing file store is a 503, which the phone retries', async (t) => {
  t.mock.method(server.services.fileStore, 'put', () => Promise.reject(new Error('disk full')));
  await assert.rejects(upload(samplePhoto()), { status: 503, code: 'file_store_unavailable' });
});
