/**
 * Keeps how far the clock was moved in the database, so that a restart and a second process agree on the time. A new
 * database's clock starts at `startAt`, or at the real time.
 */
export const sharedClockFrom = (startAt) => ({
  needs: ['db', 'bus', 'clock'],
  create({ db, bus, clock }) {
    bus.subscribe('dev.clock', clock.runAhead);

    async function advance(ms) {
      const [{ aheadMs }] = await db('devClock').increment('aheadMs', ms).returning('aheadMs');
      bus.publish('dev.clock', aheadMs);
    }

    const start = () =>
      db.transaction(async () => {
        await db.lock('dev.clock');
        await db.raw('create table if not exists dev_clock (only_row boolean primary key, ahead_ms bigint not null)');
        const aheadMs = startAt ? new Date(startAt) - Date.now() : 0;
        await db('devClock').insert({ onlyRow: true, aheadMs }).onConflict().ignore();
        await advance(0);
      });

    return { service: { advance }, start };
  },
});
