const HOUR = 3600 * 1000;

/** A share in hundredths of a percent, rounded half up. */
const share = (piastres, basisPoints) => Number((BigInt(piastres) * BigInt(basisPoints) * 2n + 10_000n) / 20_000n);

/** Whether 06:00 on a Sunday in Cairo falls in `(from, to]`, by the platform's own zone data. */
export function passesSundayMorning(from, to) {
  const clock = new Intl.DateTimeFormat('en', { timeZone: 'Africa/Cairo', weekday: 'short', hour: 'numeric' });
  for (let at = (Math.floor(from / HOUR) + 1) * HOUR; at <= to; at += HOUR) {
    if (/^Sun,? 6\sAM$/.test(clock.format(at))) return true;
  }
  return false;
}

/**
 * One captain's money in piastres, kept as the captain would keep it: from what happened, with no code of the
 * product's and no figure from the server.
 */
export function createBook() {
  const book = {
    earned: 0,
    commission: 0,
    cashInHand: 0,
    /** Each is `{ amount, fee, status }`, oldest first. */
    transfers: [],
    /** Each is `{ id, amount }`, and has not been reversed. */
    deposits: [],
    hasMethod: false,
    shift: null,

    totalOf: (part) => book.transfers.reduce((sum, each) => sum + (each.status === 'failed' ? 0 : each[part]), 0),
    wallet: () => book.earned - book.commission - book.totalOf('fee') - book.totalOf('amount') - book.cashInHand,
    oldestPending: () => book.transfers.findIndex(({ status }) => status === 'pending'),

    closeOrder({ ending, earning, toStore, toCollect, commissionPoints, short, released, waited }) {
      const isTrip = ending === 'delivered' || ending === 'returned';
      const paysHalf = ending === 'cancelledAtStore' || (ending === 'handedBack' && waited >= 15);
      const pay = isTrip ? earning : share(earning, paysHalf ? 5000 : 0);
      book.earned += pay;
      book.commission += share(pay, commissionPoints);
      if (book.shift) Object.assign(book.shift, { pay: book.shift.pay + pay, trips: book.shift.trips + isTrip });
      if (!isTrip) return;
      book.earned += 50 * Math.min(30, Math.max(0, waited - 10));
      // A shortfall counts as cash in hand until operations accepts that it never was.
      book.cashInHand += (ending === 'delivered' ? toCollect : toStore) - toStore - (released ? short : 0);
    },

    endShift() {
      const { guarantee, bonus, pay, trips } = book.shift;
      // These captains fall silent after ten minutes, so only one who made a trip has worked the shift.
      if (trips) book.earned += Math.max(0, guarantee - pay) + bonus * trips;
      book.shift = null;
    },

    reverseDeposit({ amount }) {
      const isSpent = book.wallet() < amount;
      for (const each of book.transfers) if (isSpent && each.status === 'pending') each.status = 'failed';
      book.cashInHand += amount;
    },

    /** Sends the whole wallet less the fee, if that leaves something and there is somewhere to send it. */
    transfer(fee) {
      const amount = book.wallet() - fee;
      return book.hasMethod && amount > 0 && book.transfers.push({ amount, fee, status: 'pending' }) > 0;
    },
  };
  return book;
}
