import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { LIMITS } from '@sekka/core/rules/limits.js';
import sharp from 'sharp';
import { apiClient } from '../support/apiClient.js';
import { eventually } from '../support/eventually.js';
import { orderBody } from '../support/orders.js';
import { openSocket } from '../support/socketClient.js';

const MB = 2 ** 20;
const HUGE = 1024 * MB;
// How many bytes the sockets' buffers may take in between the server writing its refusal and the client reading it.
const IN_FLIGHT = 64 * MB;
const FILE_HEAD = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

/** Starts to send a gigabyte, and gives the refusal and how much had left by then. */
async function sendHuge(url, { method = 'POST', token, head, declared }) {
  let sent = 0;
  const filling = Buffer.alloc(MB / 4, ' ');
  const body = Readable.from(
    (function* () {
      yield head;
      for (; sent < HUGE; sent += filling.length) yield filling;
    })(),
  );
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': head === FILE_HEAD ? 'multipart/form-data; boundary=x' : 'application/json',
    ...(declared && { 'content-length': HUGE + head.length }),
  };
  const request = body.pipe(http.request(url, { method, headers }));
  const { error } = await json((await once(request, 'response'))[0]);
  request.destroy();
  return { code: error.code, sent };
}

/** "Quickly" is shown without a stopwatch: the refusal comes before much more than the limit has been sent. */
export async function checkLimits(t, { areas, servers: [{ url, api }], staffToken }) {
  const { accessToken } = await api.devMakeCaptain({ body: { areaId: areas[0].id } });
  const captain = apiClient(url, { token: () => accessToken });
  const [lesson] = (await captain.getTraining()).lessons;

  const bodies = {
    'a JSON body': ['/reports', LIMITS.jsonBytes, { token: accessToken, head: '{' }],
    'an area': ['/ops/areas', LIMITS.areaBytes, { token: staffToken, head: '{' }],
    'a photo': ['/media', LIMITS.photoBytes, { token: accessToken, head: FILE_HEAD }],
    'a video': [
      `/ops/lessons/${lesson.id}/videos/ar`,
      LIMITS.videoBytes,
      { token: staffToken, head: FILE_HEAD, method: 'PUT' },
    ],
  };
  for (const [name, [path, limit, request]] of Object.entries(bodies)) {
    await t.test(`${name} of a gigabyte, with its length told or not`, async () => {
      for (const declared of [true, false]) {
        const { code, sent } = await sendHuge(url + path, { ...request, declared });
        assert.equal(code, 'too_large');
        assert.ok(sent < limit + IN_FLIGHT, `The refusal came after ${sent / MB} MB`);
      }
    });
  }

  await t.test('a small file of 100 megapixels', async () => {
    const create = { width: 10_000, height: 10_000, channels: 3, background: 'black' };
    const file = await sharp({ create }).toColourspace('b-w').png().toBuffer();
    await assert.rejects(captain.uploadPhoto({ file }), { code: 'too_many_pixels' });
  });

  await t.test('a long note, a long order, a great amount and a long page', async () => {
    const order = (fields) => api.platformCreateOrder({ body: orderBody({ at: areas[0].centre, ...fields }) });
    const refused = (request, message) => assert.rejects(request, { status: 400, message });
    await refused(captain.sendChatMessage({ body: { clientId: 'a', body: 'ن'.repeat(2001) } }), /2,?000/);
    await refused(captain.createReport({ body: { category: 'other', note: 'ن'.repeat(2001) } }), /2,?000/);
    await refused(order({ items: Array(201).fill({ name: 'a', qty: 1 }) }), /200/);
    await refused(order({ earningEgp: 1_000_000.01 }), /1000000/);
    await refused(captain.listOrders({ query: { limit: 101 } }), /100/);
  });

  await t.test('a large frame, a flood of frames and a flood of requests', async () => {
    const [large, flooding] = [await openSocket(url, accessToken), await openSocket(url, accessToken)];
    large.send('ping', ' '.repeat(LIMITS.frameBytes));
    for (let sent = 0; sent < 5000; sent++) flooding.send('ping', {});
    assert.deepEqual([(await large.closed).code, (await flooding.closed).reason], [1009, 'rate_limited']);
    const burst = () => Promise.all(Array.from({ length: 100 }, () => captain.getMe()));
    await eventually(() => assert.rejects(burst, { code: 'rate_limited' }), 60_000);
  });
}
