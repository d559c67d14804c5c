import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDiskStore } from '@sekka/server/adapters/diskStore.js';
import { createLogger } from '@sekka/server/adapters/logger.js';
import { PLATFORM_KEY, STAFF_LOGIN } from '../../dev/backend/logins.js';
import { devDatabaseUrl, dropDatabase, withDatabaseName } from '../../dev/backend/postgres.js';
import { startDevServer } from '../../dev/backend/startDevServer.js';
import { apiClient } from './apiClient.js';
import { captainClient } from './captainClient.js';
import { copyTemplate } from './templateDatabase.js';

/** The address of a database that does not exist yet, on the server that DATABASE_URL names. */
export const throwawayDatabaseUrl = () =>
  withDatabaseName(devDatabaseUrl(), `sekka_test_${randomUUID().replaceAll('-', '')}`);

export const filesOf = (databaseUrl) => path.join(tmpdir(), new URL(databaseUrl).pathname);

/** Drops a test server's database and deletes its files. */
export const throwAway = (databaseUrl) =>
  Promise.all([dropDatabase(databaseUrl), rm(filesOf(databaseUrl), { recursive: true, force: true })]);

export function square({ lat, lng }, half) {
  const corner = ([x, y]) => [lng + x * half, lat + y * half];
  // prettier-ignore
  return { type: 'Polygon', coordinates: [[[-1, -1], [1, -1], [1, 1], [-1, 1], [-1, -1]].map(corner)] };
}

// Tests start at a fixed time, so that none meets midnight or a Sunday payout because of when it is run.
const MONDAY_MORNING = '2027-03-01T08:00:00Z';

const QUIET = { samples: false, poolSize: 6, logger: createLogger('error') };

/** Seeds a database a few seconds before Monday morning, and lets the next server on it set the clock afresh. */
async function seedTemplate(databaseUrl) {
  const { services, stop } = await startDevServer({
    ...QUIET,
    databaseUrl,
    startAt: Date.parse(MONDAY_MORNING) - 5000,
  });
  await services.db('devClock').delete();
  await stop();
}

/**
 * The real server, through the dev entry, on a throwaway database with the basic seed. Give `databaseUrl` to start a
 * second server beside the first, which keeps the job of dropping the database. Its clock starts at `startAt`.
 */
export async function startTestServer({ databaseUrl: sharedUrl, adapters, ...given } = {}) {
  const options = { startAt: MONDAY_MORNING, ...given };
  const databaseUrl = sharedUrl ?? throwawayDatabaseUrl();
  const startsAfterSeed = new Date(options.startAt) >= new Date(MONDAY_MORNING);
  if (!sharedUrl && startsAfterSeed) await copyTemplate(databaseUrl, seedTemplate);
  const running = await startDevServer({
    ...QUIET,
    databaseUrl,
    adapters: { media: createDiskStore(filesOf(databaseUrl)), ...adapters },
    ...options,
  });
  const { url, services } = running;
  const api = apiClient(url);
  let areasMade = 0;

  function staffClient(member) {
    const token = () => services.staff.tokenFor(member);
    return Object.assign(apiClient(url, { token }), { token, member });
  }

  const server = {
    ...running,
    databaseUrl,
    db: services.db,
    now: services.clock.now,
    /** Clients: with no token, as the platform, and as an admin. */
    api,
    platform: apiClient(url, { token: () => PLATFORM_KEY }),
    ops: staffClient(await services.staff.findByEmail(STAFF_LOGIN.email)),
    /** The open area around HOME_POSITION. */
    homeArea: (await api.listAreas({ query: { limit: 1 } })).items[0],

    /** Both resolve once the work that fell due is done. */
    advance: (advanceSeconds) => api.devMoveClock({ body: { advanceSeconds, nonStop: true } }),
    setClock: (now) => api.devMoveClock({ body: { now: new Date(now).toISOString(), nonStop: true } }),

    newCaptain: async (fields) =>
      captainClient(server, await api.devMakeCaptain({ body: { areaId: server.homeArea.id, ...fields } })),

    /** A new captain who is under review, with drawn documents. */
    newApplicant: (fields) => server.newCaptain({ ...fields, status: 'under_review' }),

    async newStaff(role) {
      const email = `${role}-${randomUUID()}@sekka.test`;
      // Hashing a password is slow on purpose, so the new member gets a copy of the admin's.
      const admin = await services.db('staff').where({ id: server.ops.member.id }).first('passwordHash', 'createdAt');
      const [member] = await services.db('staff').insert({ ...admin, email, role, name: role }, '*');
      return staffClient(member);
    },

    /** An open area of its own, about 10 km across, so that a test's captains and orders meet no others. */
    async newArea(fields) {
      areasMade += 1;
      const centre = { lat: 23 + (areasMade % 25) * 0.2, lng: 26 + Math.floor(areasMade / 25) * 0.2 };
      const names = { nameAr: `واحة ${areasMade}`, nameEn: `Oasis ${areasMade}` };
      const body = { governorateId: 26, ...names, open: true, polygon: square(centre, 0.05), ...fields };
      return { ...(await server.ops.opsCreateArea({ body })), centre };
    },

    lastCode: async (phone) => (await api.devSms()).items.find((sms) => sms.phone === phone).code,

    /** Signs in by SMS code, as a new phone does. */
    async signIn(phone, inviteCode) {
      const sent = await api.requestCode({ body: { phone, inviteCode } });
      return captainClient(server, await api.verifyCode({ body: { phone, code: await server.lastCode(sent.phone) } }));
    },

    async stop() {
      await running.stop();
      if (!sharedUrl) await throwAway(databaseUrl);
    },
  };
  return server;
}
