import { NO_TRIP, holds, tripIn } from '@sekka/core/rules/orders/trips.js';
import { found } from '../../kernel/refusal.js';

const FORMER_TRIP_FIELDS = ['releasedAt', 'handBackReason', 'passed'];

/** One row for each captain who has accepted the order, or one row if none has. `xmin` changes with every update. */
const LOAD = `
  select o.*, o.xmin::text as version,
    f.captain_id is not null as "/formerTrip", f.*,
    c.id is not null as "/captain", c.*,
    p.lat is not null as "/position", p.lat, p.lng, p.seen_at, p.mocked,
    true as "/otherWork",
    (select id from orders where captain_id = c.id and closed_at is null and id <> o.id) as open_order_id,
    (select id from orders where captain_id = c.id and stray_goods_at is not null and id <> o.id
     union all
     select order_id from former_trips where captain_id = c.id and stray_goods_at is not null and order_id <> o.id
     limit 1) as stray_order_id
  from orders o
  left join lateral (
    select o.captain_id where o.captain_id is not null
    union all
    (select captain_id from former_trips where order_id = o.id order by accepted_at)
  ) party on true
  left join former_trips f on f.order_id = o.id and f.captain_id = party.captain_id
  left join :captain c on true
  left join lateral (select * from :positions p where captain_id = party.captain_id offset 0) p on true
  where o.id = :id`;

function changedFields(before, after) {
  const changes = {};
  for (const field in after) if (after[field] !== before[field]) changes[field] = after[field];
  return changes;
}

/** The order's row as it is stored: with its holder's trip, or with none. */
export function rowOf({ order, trips }) {
  const holder = trips.find((trip) => holds(order, trip));
  return { ...order, ...(holder ? tripIn(holder) : order.acceptedAt && NO_TRIP) };
}

/** Loads an order with its trips and their captains in one query, and saves what has changed in one statement. */
export function createStore({ db, captains, presence }) {
  const read = db.prepare((id) =>
    db.raw(LOAD, { id, captain: captains.rowAt('party.captainId'), positions: presence.positions.view() }),
  );
  const lockOrder = db.prepare((id) => db('orders').where({ id }).forNoKeyUpdate().first());
  const captainsOf = db.prepare((id) =>
    db('orders')
      .where({ id })
      .whereNotNull('captainId')
      .select('captainId')
      .unionAll(db('formerTrips').where({ orderId: id }).select('captainId'))
      .orderBy('captainId'),
  );
  const updateOrder = db.prepareWrite((id, changes) => db('orders').where({ id }).update(changes));
  const updateUnchangedOrder = db.prepareWrite(
    (id, version, changes) => db('orders').where({ id }).whereRaw('xmin = ?::xid', [version]).update(changes),
    { expectsRow: true },
  );

  async function lockCaptains(id) {
    const rows = new Map();
    for (const { captainId } of await captainsOf(id))
      await captains.withLock(captainId, (row) => rows.set(row.id, row));
    return rows;
  }

  /** Locks the order's captains and then the order. If a captain accepted it in between, they are locked afterwards. */
  async function lock(id) {
    let locked = await lockCaptains(id);
    const order = found(await lockOrder(id));
    if (order.captainId && !locked.has(order.captainId)) locked = await lockCaptains(id);
    return { order, captain: locked.get(order.captainId) ?? null };
  }

  /**
   * Gives the `order`, its `trips`, and by captain's id the `parties`: each one's row, position and other work. Where
   * it can, it takes no locks and leaves it to `save` to notice that a row has changed meanwhile.
   */
  async function load(id) {
    const loadedAt = performance.now();
    const unlocked = await db.readAhead(() => read(id));
    const rows = unlocked ?? (await lock(id).then(() => read(id)));
    const { version, formerTrip: _trip, captain: _captain, position: _at, otherWork: _work, ...order } = found(rows[0]);
    const taken = rows.filter(({ captain }) => captain);
    return {
      order,
      loadedAt,
      version: unlocked && version,
      trips: taken.map(({ formerTrip }) => (formerTrip ? asFormerTrip(formerTrip) : tripIn(order))),
      parties: new Map(
        taken.map(({ captain, position, otherWork }) => [captain.id, { captain, position, ...otherWork }]),
      ),
    };
  }

  async function saveFormerTrips(before, after) {
    const orderId = after.order.id;
    for (const trip of after.trips) {
      const { captainId } = trip;
      const wasFormer = !holds(before.order, trip) && before.trips.some((each) => each.captainId === captainId);
      if (!holds(after.order, trip)) {
        await db('formerTrips')
          .insert({ ...asFormerTrip(trip), orderId })
          .onConflict(['orderId', 'captainId'])
          .merge();
      } else if (wasFormer) await db('formerTrips').where({ orderId, captainId }).delete();
    }
  }

  /** `after.order` is as `rowOf` gives it. */
  async function save(before, after) {
    const { id, status } = after.order;
    const changes = { status, ...changedFields(before.order, after.order) };
    if (before.version) {
      for (const { captain } of before.parties.values()) await captains.lockUnchanged(captain);
      await updateUnchangedOrder(id, before.version, changes);
    } else await updateOrder(id, changes);
    await saveFormerTrips(before, after);
  }

  return { load, save, lock, lockOrder: async (id) => found(await lockOrder(id)) };
}

const asFormerTrip = (row) => ({
  ...tripIn(row),
  ...Object.fromEntries(FORMER_TRIP_FIELDS.map((field) => [field, row[field]])),
});
