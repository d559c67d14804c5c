import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { answering, startHttpMock } from '../../test/support/httpMock.js';
import { SERVER_SETTINGS, readSettings } from '../environment.js';
import { openS3Store } from './s3Store.js';

const SETTINGS = { bucket: 'sekka', accessKey: 'a', secretKey: 'b', region: 'us-east-1', silenceMs: 1000 };

test('an S3 store that misbehaves', async (t) => {
  const s3 = await startHttpMock(t);
  const store = await openS3Store({ url: s3.url, ...SETTINGS });
  const put = () => store.put('a.jpg', Buffer.from('a'), 'image/jpeg');

  await t.test('a 503 fails at once, and prints nothing past the logger', async (t) => {
    const printed = t.mock.method(console, 'warn');
    s3.answer = answering(503, '<Error/>');
    await assert.rejects(put(), /503/);
    assert.equal(printed.mock.callCount(), 0);
  });

  await t.test('silence is given up on', async () => {
    s3.answer = () => {};
    await assert.rejects(put(), /did not answer/);
  });

  await t.test('a whole file is not passed off as the range that was asked for', async () => {
    s3.answer = (response) => response.end('0123456789');
    await assert.rejects(store.read('a.mp4', { start: 2, end: 4 }), /ranges/);
    assert.equal((await buffer(await store.read('a.mp4', { start: 0, end: 9 }))).length, 10);
  });

  await t.test('a reader that pauses is not taken for a silent store', async () => {
    s3.answer = (response) => response.end(Buffer.alloc(2 ** 24));
    const video = await store.read('a.mp4');
    await sleep(1.5 * SETTINGS.silenceMs);
    assert.equal((await buffer(video)).length, 2 ** 24);
  });
});

test('an address with a path is refused, because the client would drop the path', () => {
  const read = (S3_URL) => () => readSettings(SERVER_SETTINGS, { S3_URL });
  assert.throws(read('https://s3.example.com/sekka'), /S3_URL must have no path/);
  assert.throws(read('https://s3.example.com/'), ({ message }) => !message.includes('S3_URL must'));
});
