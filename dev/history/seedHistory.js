import { DAY, HOUR, shiftDate, weekdayOf } from '@sekka/core/rules/time.js';
import { cairo } from '@sekka/server/kernel/cairo.js';
import { drawDocument } from '../backend/drawDocument.js';
import { VETERAN } from '../backend/logins.js';
import { connected, createDatabaseIfMissing, devDatabaseUrl } from '../backend/postgres.js';
import { startDevServer } from '../backend/startDevServer.js';
import { clientsOf } from '../simulators/clients.js';
import { middleOf } from '../simulators/geometry.js';
import { FLEET, signInRider } from '../simulators/riders.js';
import { createCopier } from './copyOrders.js';
import { playFirstDay } from './firstDay.js';
import { SHIFT, hasShift, planDays } from './planDays.js';

const DAYS = 28;

/** The moments at which the server itself acts, as `[time, act]`: it takes bookings, settles shifts and pays out. */
function momentsOf({ ops, runDueWork }, { dates, riders, bookings, owingFrom, now }) {
  const crew = riders.filter(({ areaName }) => areaName === SHIFT.areaName);
  const present = crew.filter(({ declines }) => !declines);
  const debtor = riders.find(({ owes }) => owes);
  const each = (some, act) => Promise.all(some.map(act));
  const showUp = (rider) => rider.moveTo(middleOf(rider.area.polygon));

  function shiftOn(date) {
    const [start, end] = SHIFT.hours.map((hour) => cairo.instantAt(date, hour));
    async function begin() {
      const terms = { areaId: crew[0].area.id, guaranteedMinEgp: 420, perTripBonusEgp: 10, capacity: 5 };
      const { id: shiftId } = await ops.opsCreateShift({ body: { ...terms, start, end } });
      await each(crew, async (rider) => bookings.set(rider.id, await rider.api.bookShift({ body: { shiftId } })));
      await each(present, async (rider) => {
        await rider.become('online').then(() => showUp(rider));
        await rider.api.checkIn({ params: bookings.get(rider.id) });
      });
    }
    async function settle() {
      await each(present, (rider) => showUp(rider).then(() => rider.become('offline')));
      await runDueWork();
    }
    return [
      [start, begin],
      [end, settle],
    ];
  }

  async function payOut() {
    await runDueWork();
    const { items } = await ops.opsListTransfers({ query: { status: 'requested' } });
    const paid = ({ id }) => ({
      params: { id },
      body: { status: 'paid', reference: `FT${id.slice(0, 8).toUpperCase()}` },
    });
    await each(items.map(paid), (result) => ops.opsRecordTransferResult(result));
  }

  async function cashOut({ api }) {
    if (!(await api.getTransferQuote()).refusal) await api.requestTransfer({ body: {} });
  }

  const askSupport = ({ api, id }) =>
    api.sendChatMessage({ body: { clientId: id, body: 'لو سمحت، طلبت تحويل من شوية. هيوصل إمتى؟' } });

  async function sendReceipt() {
    const { fileKey } = await debtor.api.uploadPhoto({ file: await drawDocument('receipt') });
    await debtor.api.sendPayIn({ body: { amountEgp: 200, photoKey: fileKey } });
  }

  return [
    ...dates.filter(hasShift).flatMap(shiftOn),
    ...dates.filter((date) => weekdayOf(date) === 0).map((date) => [cairo.instantAt(date, 7), payOut]),
    [owingFrom, () => cashOut(debtor)],
    [owingFrom + DAY, payOut],
    [now - 2 * HOUR, () => cashOut(riders.at(-1)).then(() => askSupport(riders.at(-1)))],
    [now - HOUR, sendReceipt],
    [now, () => each(present, (rider) => showUp(rider).then(() => rider.become('offline')))],
  ];
}

async function playWeeks(world, dates) {
  const { clock, db, sharedClock } = world.services;
  const members = [{ ...VETERAN, areaName: SHIFT.areaName, hours: [10, 17] }, ...FLEET];
  const riders = await Promise.all(members.map((member) => signInRider(world, member)));
  for (const { api, phone } of riders) await api.setPayoutMethod({ body: { kind: 'mobile_wallet', handle: phone } });
  const originals = await playFirstDay(world, riders);

  const now = Date.now();
  const story = { dates, riders, originals, now, owingFrom: now - 3 * DAY, bookings: new Map() };
  const { copies, spans } = planDays(story);
  const copyOrders = await createCopier(db);
  const inItsShift = (copy) => ({ ...copy, bookingId: copy.isInShift ? story.bookings.get(copy.captainId).id : null });

  let before = 0;
  for (const [at, act] of momentsOf(world, story).sort(([one], [other]) => one - other)) {
    if (at > now) break;
    await copyOrders(copies.filter(({ endsAt }) => endsAt > before && endsAt <= at).map(inItsShift));
    await sharedClock.advance(Math.max(0, at - clock.now()));
    await act();
    before = at;
  }

  const rowOf = ({ rider, from, to }) => ({
    captainId: rider.id,
    areaId: rider.area.id,
    startedAt: new Date(from),
    endedAt: new Date(to),
  });
  await db('onlineSpans').insert(spans.map(rowOf));
  await riders[0].api.readNotifications({ body: {} });
}

/**
 * Gives a new database four weeks of work. A server whose clock starts four weeks ago plays the first day, and then the
 * shifts and payouts of the later ones, whose orders are copies of the first day's.
 */
export async function seedHistory({ databaseUrl = devDatabaseUrl(), ...options } = {}) {
  await createDatabaseIfMissing(databaseUrl);
  const query = (sql) => connected(databaseUrl, (client) => client.query(sql));
  const isNew = !(await query("select from pg_tables where tablename = 'dev_clock'")).rowCount;
  if (isNew) {
    const [first, ...dates] = Array.from({ length: DAYS + 1 }, (_, day) =>
      shiftDate(cairo.dateOf(Date.now()), day - DAYS),
    );
    const server = await startDevServer({
      ...options,
      databaseUrl,
      samples: false,
      startAt: cairo.instantAt(first, 13),
    });
    await playWeeks({ ...server, ...clientsOf(server) }, dates).finally(server.stop);
  }
  // The clock returns to the present even if seeding failed halfway.
  await query('update dev_clock set ahead_ms = 0 where ahead_ms < 0');
}
