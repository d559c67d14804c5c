import { toEgp } from '@sekka/core/rules/money.js';

const reviewKey = ({ cause, orderId, captainId }) => `${cause}:${orderId}:${captainId}`;

/** The tickets that are about something: a captain's report or question, or an order that needs a person's review. */
export function createReports({ events, captains, media, orders, shifts, wallet }, tickets) {
  events.on('order.needs_review', ({ order, captainId, cause, note, photoKey, ...amounts }) => {
    const cash = cause === 'cash_difference' && {
      expectedEgp: toEgp(amounts.expectedPiastres),
      confirmedEgp: toEgp(amounts.confirmedPiastres),
    };
    return captains.withLock(captainId, (captain) =>
      tickets.open(captain, {
        category: cause,
        sourceKey: reviewKey({ cause, orderId: order.id, captainId }),
        orderId: order.id,
        note: note ?? '',
        photoKey,
        about: { order, ...(cash && { cash }) },
      }),
    );
  });
  events.on('order.reviewed', (review) => tickets.resolveSource(reviewKey(review)));

  return {
    create: (captainId, report) =>
      captains.withAccount(captainId, async (captain) => {
        const { transactionId, photoKey } = report;
        const transaction = transactionId ? await wallet.transactionOf(captainId, transactionId) : undefined;
        const orderId = report.orderId ?? transaction?.orderId;
        const order = orderId ? await orders.getOwn(captainId, orderId) : undefined;
        const bookingId = report.bookingId ?? transaction?.bookingId;
        const shift = bookingId ? (await shifts.bookingOf(captainId, bookingId)).shift : undefined;
        const ticket = await tickets.open(captain, {
          ...report,
          orderId,
          bookingId,
          about: { order, shift, transaction },
        });
        if (photoKey) await media.claim({ key: photoKey, captainId, usedFor: `report:${ticket.id}` });
        return ticket;
      }),
  };
}
