import { MINUTE, weekdayOf } from '@sekka/core/rules/time.js';
import { cairo } from '@sekka/server/kernel/cairo.js';
import { oneOf } from '../simulators/chance.js';

/** Nasr City has a shift on Thursday and Friday nights. */
export const SHIFT = { areaName: 'Nasr City', weekdays: [4, 5], hours: [18, 23] };

export const hasShift = (date) => SHIFT.weekdays.includes(weekdayOf(date));

const NEAR_THE_CASH_LIMIT = 180_000;

/** The wait for the next order is short at lunch and at dinner, and shorter still before the weekend. */
function restMs(at) {
  const { hour } = cairo.timeOf(at);
  const isMeal = (hour >= 13 && hour < 16) || (hour >= 19 && hour < 22);
  return Math.round((0.2 + Math.random()) * (isMeal ? 12 : 55) * (hasShift(cairo.dateOf(at)) ? 0.6 : 1) * MINUTE);
}

/** Who worked when, as `spans`, and which of the first day's orders each of their trips repeats, as `copies`. */
export function planDays({ dates, riders, originals, now, owingFrom }) {
  const spans = [];
  const copies = [];
  let owedPiastres = 0;

  function plan(original, startsAt, fields) {
    const endsAt = startsAt + (original.closedAt - original.createdAt);
    copies.push({ original, startsAt, endsAt, ...fields });
    return endsAt;
  }

  function originalFor(rider, at) {
    const local = originals.filter(({ areaId, captainId }) => captainId && areaId === rider.area.id);
    const leavesCash = (order) => order.cashToCollectPiastres && !order.cashToStorePiastres;
    if (rider.owes && at > owingFrom) {
      const { cashToCollectPiastres, earningPiastres } = local.find(leavesCash);
      const collects = owedPiastres + cashToCollectPiastres < NEAR_THE_CASH_LIMIT;
      owedPiastres += (collects ? cashToCollectPiastres : 0) - earningPiastres / 2;
      if (collects) return local.find(leavesCash);
    }
    const goesWell = Math.random() > (rider.declines ? 0.2 : 0.07);
    const wentWell = ({ status, flags }) => status === 'delivered' && !flags.length;
    return oneOf(local.filter((order) => !leavesCash(order) && wentWell(order) === goesWell));
  }

  function work(rider, date, hours) {
    const [from, to] = hours.map((hour) => Math.min(cairo.instantAt(date, hour), now));
    const isInShift = hours === SHIFT.hours;
    const { pickupPhotoKey: photoKey } = originals.find(
      (order) => order.captainId === rider.id && order.pickupPhotoKey,
    );
    const choosy = riders.find((other) => other.declines && other !== rider && other.area.id === rider.area.id);
    if (from < to && !isInShift) spans.push({ rider, from, to });
    for (let at = from + restMs(from); at < to - 30 * MINUTE; at += restMs(at)) {
      const declinedBy = !isInShift && Math.random() < 0.3 ? choosy?.id : null;
      at = plan(originalFor(rider, at), at, { captainId: rider.id, photoKey, declinedBy, isInShift });
    }
  }

  const lost = originals.filter(({ captainId }) => !captainId);
  for (const date of dates) {
    for (const [index, rider] of riders.entries()) {
      const isBooked = hasShift(date) && rider.areaName === SHIFT.areaName;
      // Everyone has a day off, and the one who declines never turns up to a shift.
      const staysHome = isBooked ? rider.declines : weekdayOf(date) === (index + 2) % 7;
      if (!staysHome) work(rider, date, isBooked ? SHIFT.hours : rider.hours);
      if (isBooked && rider.hours[1] <= SHIFT.hours[0]) work(rider, date, rider.hours);
    }
    for (const hour of [19, 20, 20, 21, 21, 22]) {
      if (Math.random() < 0.7) plan(oneOf(lost), cairo.instantAt(date, hour, Math.floor(60 * Math.random())).getTime());
    }
  }
  return { spans, copies: copies.sort((one, other) => one.startsAt - other.startsAt) };
}
