import { HOUR } from '@sekka/core/rules/time.js';

/** Publishes a shift that guarantees 300 with a bonus of 10. It starts `inHours` from now, unless `start` is given. */
export function publishShift(server, { inHours = 24, hours = 4, start, ...fields } = {}) {
  const from = new Date(start ?? server.now().getTime() + inHours * HOUR);
  const times = { start: from.toISOString(), end: new Date(from.getTime() + hours * HOUR).toISOString() };
  const terms = { areaId: server.homeArea.id, guaranteedMinEgp: 300, perTripBonusEgp: 10, capacity: 10 };
  return server.ops.opsCreateShift({ body: { ...terms, ...times, ...fields } });
}

export const bookShift = (captain, { id }) => captain.api.bookShift({ body: { shiftId: id } });

export const bookedShift = async (server, captain, fields) =>
  bookShift(captain, await publishShift(server, { areaId: captain.areaId, ...fields }));

/** The booking of a shift that starts now, with its captain online and checked in. */
export async function checkedIn(server, captain, fields) {
  const { id } = await bookedShift(server, captain, { inHours: 0, ...fields });
  await captain.goOnline(captain.area?.centre);
  return captain.api.checkIn({ params: { id } });
}

export const readBooking = (captain, { id }) => captain.api.getBooking({ params: { id } });

/** Moves the clock on by so many minutes, while each captain's phone keeps reporting its fix: `[captain, fix]`. */
export async function spendMinutes(server, minutes, ...phones) {
  const report = () => Promise.all(phones.map(([captain, fix]) => captain.moveTo(fix ?? captain.area.centre)));
  for (let left = minutes; left > 0; left -= 9) {
    await report();
    await server.advance(Math.min(left, 9) * 60);
  }
}
