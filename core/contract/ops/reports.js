import * as z from 'zod';
import { DAY } from '../../rules/time.js';
import { TRANSACTION_TYPES } from '../enums.js';
import { byId, dateInput, egp, id, pageOf, pageQuery } from '../fields.js';
import { CaptainRecord } from '../record.js';
import { routes as orders } from './orders.js';

const LONGEST_DAYS = 731;

export const PAY_KINDS = ['trips', 'commission', 'bonus', 'guarantee', 'waiting', 'corrections', 'tips'];

const Outcomes = z.object({
  posted: z.int(),
  delivered: z.int(),
  returned: z.int(),
  cancelled: z.int(),
  /** Cancelled because no captain was found. These are not among `cancelled`. */
  lost: z.int(),
  /** Earnings, bonuses and guarantees, less commission. */
  captainPayEgp: egp,
});

const average = z.number().nullable();

const Figures = Outcomes.extend({
  /** These three are averages over the delivered orders. */
  acceptMinutes: average,
  storeMinutes: average,
  doorMinutes: average,
  onlineHours: z.number(),
  /** The share of those hours that was spent on orders. */
  busyPct: average,
  payEgp: z.record(z.enum(PAY_KINDS), egp),
  /** Pay without tips, for each order delivered or returned. */
  costPerOrderEgp: average,
});

/** Cairo dates, both included. */
const overDates = (fields) =>
  z
    .object({ from: dateInput, to: dateInput, ...fields })
    .refine(({ from, to }) => from <= to, { error: 'dates_out_of_order', path: ['to'] })
    .refine(({ from, to }) => !(Date.parse(to) - Date.parse(from) >= LONGEST_DAYS * DAY), {
      error: 'too_many_dates',
      path: ['to'],
    });

export const reportQuery = overDates({ areaId: id.optional() });

const office = { method: 'get', auth: 'staff', roles: ['support', 'finance'] };
const csv = (name, summary, query) => ({
  ...office,
  roles: ['finance'],
  path: `/ops/exports/${name}`,
  summary,
  query,
  produces: 'text/csv',
});

export const routes = {
  opsGetReport: {
    ...office,
    path: '/ops/reports',
    summary: 'Orders, times, hours and pay: in all, for as many days before, by area and by day',
    query: reportQuery,
    response: z.object({
      totals: Figures,
      before: Figures.extend({ from: z.iso.date(), to: z.iso.date() }),
      areas: z.array(Figures.extend({ areaId: id.nullable() })),
      days: z.array(Outcomes.extend({ date: z.string() })),
    }),
  },
  opsListReportDays: {
    ...office,
    path: '/ops/reports/days',
    summary: 'A row for each Cairo date, all on one page unless `limit` is given. An outcome counts on the day it came',
    query: overDates({ areaId: id.optional(), ...pageQuery.shape, limit: pageQuery.shape.limit.unwrap().optional() }),
    response: pageOf(Outcomes.extend({ date: z.string() })),
  },
  opsGetRecord: {
    ...office,
    path: '/ops/captains/:id/record',
    summary: "A captain's figures for the last 30 days",
    params: byId,
    response: CaptainRecord,
  },

  opsExportOrders: {
    ...csv(
      'orders',
      'The orders that the same filters list',
      orders.opsListOrders.query.omit({ cursor: true, limit: true }),
    ),
    roles: office.roles,
  },
  opsExportLedger: csv(
    'ledger',
    'The ledger between two Cairo dates, oldest first',
    overDates({ captainId: id.optional(), type: z.enum(TRANSACTION_TYPES).optional() }),
  ),
  opsExportBalances: csv('balances', "Each captain's balance now"),
  opsExportDebtors: csv('debtors', 'Captains who owe cash, with how long they have owed it'),
};

export const errors = {
  dates_out_of_order: { status: 400, en: 'The last day is before the first.', ar: 'آخر يوم قبل أول يوم.' },
  too_many_dates: { status: 400, en: 'Choose two years at most.', ar: 'اختار سنتين بالكتير.' },
};
