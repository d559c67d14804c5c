import { toEgp } from '@sekka/core/rules/money.js';
import { DAY } from '@sekka/core/rules/time.js';
import { formatMobile } from '@sekka/core/rules/typing.js';
import { cairo } from '../../kernel/cairo.js';

const field = (name) => (row) => row[name];
const pounds = (name) => (row) => row[name] && toEgp(row[name]);
const inCairo = (name) => (row) => row[name] && cairo.dateTimeOf(row[name]);

const CAPTAIN = {
  captain: (_row, { captain }) => captain?.name,
  // The spaces make a spreadsheet keep the leading 0.
  captain_phone: (_row, { captain }) => captain?.phone && formatMobile(captain.phone),
};

const areaName = (_row, { area, format }) => area && format.localized(area);
const CAPTAIN_IN_FULL = { ...CAPTAIN, area: areaName, status: (_row, { captain }) => captain.status };

/** Each file: how to `read` a page of its records, and how to fill its `columns`. */
export function createSheets({ clock, orderDesk, wallet }) {
  return {
    ledger: {
      read: ({ from, to, ...query }) => wallet.rowsBetween([cairo.instantAt(from), cairo.rangeOf(to)[1]], query),
      columns: {
        cairo_time: inCairo('createdAt'),
        ...CAPTAIN,
        type: field('type'),
        reason: field('reason'),
        amount_egp: pounds('amountPiastres'),
        store: field('storeName'),
        receipt: field('receipt'),
        note: field('note'),
        captain_id: field('captainId'),
        order_id: field('orderId'),
        booking_id: field('bookingId'),
        transfer_id: field('transferId'),
        row_id: field('id'),
      },
    },

    orders: {
      read: orderDesk.list,
      columns: {
        number: field('externalId'),
        store: field('storeName'),
        area: areaName,
        status: field('status'),
        cancel_reason: ({ cancelReason }, { format }) => format.reason(cancelReason),
        posted: inCairo('createdAt'),
        accepted: inCairo('acceptedAt'),
        closed: inCairo('closedAt'),
        ...CAPTAIN,
        distance_km: field('distanceKm'),
        earning_egp: pounds('earningPiastres'),
        earned_egp: pounds('earnedPiastres'),
        commission_pct: field('commissionPct'),
        cash_to_store_egp: pounds('cashToStorePiastres'),
        cash_to_collect_egp: pounds('cashToCollectPiastres'),
        cash_confirmed_egp: pounds('cashConfirmedPiastres'),
        flags: ({ flags }) => flags.join(' '),
        order_id: field('id'),
      },
    },

    balances: {
      read: wallet.balances,
      columns: { ...CAPTAIN_IN_FULL, balance_egp: pounds('balancePiastres'), captain_id: field('captainId') },
    },

    debtors: {
      read: wallet.debts,
      columns: {
        ...CAPTAIN_IN_FULL,
        owes_egp: ({ balancePiastres }) => toEgp(-balancePiastres),
        owing_since: inCairo('owingSince'),
        days_owing: ({ owingSince }) => Math.floor((clock.now() - owingSince) / DAY),
        captain_id: field('captainId'),
      },
    },
  };
}
