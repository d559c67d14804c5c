/** Keeps how far the clock was moved in the database, so that a restart and a second process agree on the time. */
export function sharedClock({ db, bus, clock }) {
  bus.subscribe('dev.clock', clock.runAhead);

  async function advance(ms) {
    const [{ aheadMs }] = await db.rows(
      `insert into dev_clock values (true, ?)
       on conflict (only_row) do update set ahead_ms = dev_clock.ahead_ms + excluded.ahead_ms
       returning ahead_ms`,
      [ms],
    );
    bus.publish('dev.clock', aheadMs);
  }

  const start = () =>
    db.transaction(async () => {
      await db.lock('dev.clock');
      await db.raw('create table if not exists dev_clock (only_row boolean primary key, ahead_ms bigint not null)');
      await advance(0);
    });

  return { service: { advance }, start };
}
