import assert from 'node:assert/strict';
import http from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { apiClient } from '../support/apiClient.js';
import { eventually } from '../support/eventually.js';
import { PATIENCE_MS } from './traffic.js';
import { START_HOUR } from './world.js';

const OUTAGE_MS = 3000;
const TRAPS = { offer: 1, earning: 2, transfer: 3 };

/** Triggers that hold a server just after it has written such a row, for as long as a test holds that trap's lock. */
export const layTraps = (db) =>
  db.raw(`
    create function trap() returns trigger language plpgsql as $$
    begin
      perform pg_advisory_xact_lock_shared(0, tg_argv[0]::int);
      return null;
    end $$;
    create trigger trap after insert on offers for each row execute function trap(${TRAPS.offer});
    create trigger trap_earning after insert on wallet_transactions
      for each row when (new.type = 'earning') execute function trap(${TRAPS.earning});
    create trigger trap_transfer after insert on wallet_transactions
      for each row when (new.type = 'transfer') execute function trap(${TRAPS.transfer});
  `);

/** SIGKILLs whichever server walks into the trap first, so the kill lands at that very point and not near it. */
async function killAt(trap, { db, servers }, provoke) {
  const victim = await db.transaction(async () => {
    await db.raw('select pg_advisory_xact_lock(0, ?)', [trap]);
    await provoke?.();
    const caught = await eventually(async () => {
      await db.raw('select pg_stat_clear_snapshot()');
      const [{ applicationName }] = await db.rows(
        `select application_name from pg_locks join pg_stat_activity using (pid)
         where datname = current_database() and locktype = 'advisory' and objsubid = 2 and not granted`,
      );
      return servers.find(({ name }) => name === applicationName);
    }, PATIENCE_MS);
    await caught.kill();
    return caught;
  });
  await victim.restart();
}

async function startSundayRun({ servers: [{ url, api }], staffToken }) {
  await apiClient(url, { token: () => staffToken }).opsUpdateSettings({ body: { weeklyPayoutHour: START_HOUR } });
  // It answers when the run is done, so this is the request that the kill cuts short.
  api.devMoveClock({ body: { advanceSeconds: 0 } }).catch(() => {});
}

async function cutDatabase(servers) {
  for (const { link } of servers) link.cut();
  for (const { api } of servers) await assert.rejects(api.getReadiness(), { status: 503 });
  await sleep(OUTAGE_MS);
  for (const { link } of servers) link.restore();
  for (const { api } of servers) await eventually(() => api.getReadiness());
}

/** Some phones stop reading their sockets, and more uploads than a server has connections stop halfway. */
async function stallClients({ servers: [{ url }] }, { fleet, keepsDelivering }) {
  const stalled = fleet.phones.slice(0, Math.max(12, fleet.phones.length / 10));
  const uploads = stalled.map(({ token, socket }) => {
    socket.pause();
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=x' };
    const upload = http.request(`${url}/media`, { method: 'POST', headers }).on('error', () => {});
    upload.write('--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nhalf');
    return upload;
  });
  await keepsDelivering();
  for (const upload of uploads) upload.destroy();
  for (const { socket } of stalled) socket.resume();
}

export const KILLS = {
  'a server is killed in mid-offer': (world) => killAt(TRAPS.offer, world),
  'a server is killed in mid-delivery': (world) => killAt(TRAPS.earning, world),
  'a server is killed in mid-payout': (world) => killAt(TRAPS.transfer, world, () => startSundayRun(world)),
};

export const OUTAGES = {
  'one server loses the database, its listener too': ({ servers }) => cutDatabase(servers.slice(0, 1)),
  'both servers lose the database': ({ servers }) => cutDatabase(servers),
  'clients stall': stallClients,

  async 'every socket reconnects at once'(_world, { fleet }) {
    for (const { socket } of fleet.phones) socket.terminate();
    await eventually(
      () => assert.ok(fleet.phones.every(({ socket }) => socket.readyState === socket.OPEN)),
      PATIENCE_MS,
    );
  },

  async 'the file store fails'({ files }, { record }) {
    const from = record.retries.length;
    await files.fail();
    await eventually(() => assert.ok(record.retries.includes('file_store_unavailable', from)), PATIENCE_MS);
    await sleep(OUTAGE_MS);
    await files.mend();
  },
};
