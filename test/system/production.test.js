import assert from 'node:assert/strict';
import { cp, readFile, symlink, writeFile } from 'node:fs/promises';
import http from 'node:http';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { PLATFORM_KEY, STAFF_LOGIN } from '../../dev/backend/logins.js';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/backend/postgres.js';
import { HOME_POSITION } from '../../dev/backend/seeds/areas.js';
import { apiClient } from '../support/apiClient.js';
import { captainClient } from '../support/captainClient.js';
import { eventually } from '../support/eventually.js';
import { answerOffer, offerOf, stepTo } from '../support/orders.js';
import { listen } from '../support/ports.js';
import { scratchFolder, startProgram } from '../support/programs.js';
import { square, throwawayDatabaseUrl } from '../support/server.js';
import { startSmtp } from '../support/smtp.js';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** A copy of the server with no dev/ or test/ beside it, and a way to run its entries there. */
async function release(t, settings) {
  const cwd = await scratchFolder(t);
  await cp(`${ROOT}server`, `${cwd}/server`, { recursive: true });
  await symlink(`${ROOT}node_modules`, `${cwd}/node_modules`);
  const filledIn = Object.entries(settings).map(([name, value]) => `${name}=${value}\n`);
  await writeFile(`${cwd}/.env`, [await readFile(`${ROOT}.env.example`), ...filledIn].join(''));
  const options = { cwd, env: { ...onlyPg(), PATH: process.env.PATH } };
  const run = (entry, ...args) => startProgram(t, process.execPath, [`server/${entry}.js`, ...args], options);
  return Object.assign(run, { cwd, shell: (script) => startProgram(t, 'sh', ['-ec', script], options) });
}

const onlyPg = () => Object.fromEntries(Object.entries(process.env).filter(([name]) => name.startsWith('PG')));

async function finished(starting, exitCode = 0) {
  const program = await starting;
  assert.equal(await program.exited, exitCode, program.output());
  return program.output().trim();
}

const urlOf = async (server) => `http://127.0.0.1:${await eventually(() => /"port":(\d+)/.exec(server.output())[1])}`;

async function emptyDatabase(t) {
  const url = throwawayDatabaseUrl();
  await createDatabaseIfMissing(url);
  t.after(() => dropDatabase(url));
  return url;
}

async function rightAnswers(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const { rows } = await client.query('select id, answer from quiz_questions').finally(() => client.end());
  return rows.map(({ id, answer }) => ({ questionId: id, choice: answer }));
}

test('the example settings alone do not start, and each missing one is named', async (t) => {
  const output = await finished((await release(t, {}))('index'), 1);
  for (const name of ['SERVER_SECRET', 'SMS_GATEWAY_URL', 'SMTP_URL'])
    assert.match(output, new RegExp(`${name} is missing`));
});

test('from an empty database, the production entry and the docs lead to a delivered order, a backup and a restore', async (t) => {
  const texts = [];
  const gateway = http.createServer((request, response) => {
    texts.push(new URL(request.url, 'http://gateway').searchParams.get('text'));
    response.writeHead(202).end();
  });
  t.after(() => gateway.close());
  const DATABASE_URL = await emptyDatabase(t);
  const settings = {
    PORT: 0,
    SERVER_SECRET: 'k'.repeat(40),
    SMS_GATEWAY_URL: `http://127.0.0.1:${await listen(gateway)}/cgi-bin/sendsms`,
    SMS_USERNAME: 'sekka',
    SMS_PASSWORD: 'secret',
    SMTP_URL: `smtp://127.0.0.1:${(await startSmtp(t)).port}`,
  };
  const run = await release(t, { ...settings, DATABASE_URL });

  assert.match(await finished(run('index'), 1), /npm run migrate/);
  await finished(run('migrate'));
  const password = (await finished(run('createAdmin', 'Boss@Example.com', 'The Boss'))).split('\n').at(-1);
  const server = await run('index');
  const url = await urlOf(server);
  const api = apiClient(url);

  await assert.rejects(api.devLogins(), { status: 404 });
  await assert.rejects(api.opsSignIn({ body: STAFF_LOGIN }), { status: 401 });
  await assert.rejects(apiClient(url, { token: () => PLATFORM_KEY }).platformCreateOrder(), { status: 401 });

  const { accessToken } = await api.opsSignIn({ body: { email: 'boss@example.com', password } });
  const ops = apiClient(url, { token: () => accessToken });
  assert.deepEqual((await ops.opsListCaptains()).items, []);
  const area = { governorateId: 1, nameAr: 'مدينة نصر', nameEn: 'Nasr City', open: true };
  const { id: areaId } = await ops.opsCreateArea({ body: { ...area, polygon: square(HOME_POSITION, 0.03) } });

  await api.requestCode({ body: { phone: '01012345678' } });
  const signedIn = await api.verifyCode({ body: { phone: '01012345678', code: /\d{6}/.exec(texts[0])[0] } });
  const captain = captainClient({ url, api }, signedIn);
  await captain.api.acceptTerms();
  await captain.api.updateMe({ body: { name: 'محمود علي', vehicleType: 'motorbike', areaId } });
  for (const { kind } of (await captain.api.listDocuments()).items) {
    await captain.api.putDocument({ params: { kind }, body: { fileKey: await captain.uploadPhoto() } });
  }
  await captain.api.submitDocuments();
  await ops.opsApproveCaptain({ params: { id: captain.id } });
  await captain.api.submitQuiz({ body: { answers: await rightAnswers(DATABASE_URL) } });
  await captain.api.setAvailability({ body: { availability: 'online' } });
  (await captain.connect()).send('location', HOME_POSITION);

  const { key } = await ops.opsCreatePlatformKey({ body: { name: 'Shop' } });
  const [post, read] = (await readFile(`${ROOT}docs/integrate/platform.md`, 'utf8')).match(/^curl [^`]+/gm);
  const curl = async (command, ORDER_ID) => {
    const env = { PATH: process.env.PATH, SEKKA_URL: url, SEKKA_KEY: key, ORDER_ID };
    return JSON.parse(await finished(startProgram(t, 'sh', ['-c', command], { env })));
  };
  const { order } = await answerOffer(captain, await offerOf(captain, await curl(post)), 'accepted');
  const { dropPhotoKey } = await stepTo(captain, order, 'delivered');
  assert.equal((await curl(read, order.id)).status, 'delivered');
  assert.equal((await captain.api.getWallet()).balanceEgp, -10);

  const [backUp, restore] = (await readFile(`${ROOT}docs/run/production.md`, 'utf8')).match(/^setting\(\)[^`]+/gm);
  await finished(run.shell(backUp));

  server.child.kill('SIGTERM');
  assert.match(await finished(server), /"msg":"stopped"/);
  assert.equal((await captain.socket.closed).code, 1012);

  const runElsewhere = await release(t, { ...settings, DATABASE_URL: await emptyDatabase(t) });
  await cp(`${run.cwd}/backup`, `${runElsewhere.cwd}/backup`, { recursive: true });
  await finished(runElsewhere.shell(restore));
  const restored = apiClient(await urlOf(await runElsewhere('index')), { token: () => captain.tokens.accessToken });
  assert.equal((await restored.getWallet()).balanceEgp, -10);
  assert.ok((await (await restored.getPhoto({ params: { fileKey: dropPhotoKey } })).arrayBuffer()).byteLength > 0);
});
