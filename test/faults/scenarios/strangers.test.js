import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { after, test } from 'node:test';
import { STAFF_LOGIN } from '../../../dev/backend/logins.js';
import { eventually } from '../../support/eventually.js';
import { startTestServer } from '../../support/server.js';

// Stands in for a trusted proxy, which is what tells callers apart in production.
function middleware(request, _response, next) {
  request.app.set('trust proxy', 'loopback');
  next();
}
const server = await startTestServer({ middleware });
after(server.stop);

const signIn = (address, fields) =>
  server.api.opsSignIn({ body: { ...STAFF_LOGIN, ...fields }, headers: { 'x-forwarded-for': address } });

test("a stranger's wrong passwords lock out the stranger alone, even on the admin's own network", async () => {
  const { browserKey } = await signIn('192.0.2.1');
  for (let tries = 0; tries < 5; tries++) await assert.rejects(signIn('192.0.2.1', { password: 'a' }), { status: 401 });

  await signIn('192.0.2.2');
  await signIn('192.0.2.1', { browserKey });
  await assert.rejects(signIn('192.0.2.1'), { status: 429 });
  await assert.rejects(signIn('192.0.2.1', { browserKey: 'made up' }), { status: 429 });
});

test("a flood of /config from a carrier's address stops no captain there from signing in or staying so", async () => {
  const captain = await server.newCaptain();
  const getConfig = async () => (await once(http.get(`${server.url}/config`), 'response'))[0].resume().statusCode;
  await eventually(
    async () => assert.ok((await Promise.all(Array.from({ length: 200 }, getConfig))).includes(429)),
    60_000,
  );

  await captain.api.getConfig();
  await server.api.refreshTokens({ body: captain.tokens });
  await server.signIn('01012345678');
});
