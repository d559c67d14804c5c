import { pageOfList } from '../../db/paging.js';
import { createDailySums } from './dailySums.js';
import { createRecords } from './records.js';
import { createReport } from './report.js';

export const needs = [
  'db',
  'clock',
  'events',
  'captains',
  'dispatch',
  'orders',
  'presence',
  'settings',
  'shifts',
  'wallet',
];

export function create(services) {
  const sums = createDailySums(services);
  const report = createReport(services, sums);
  const records = createRecords(services, sums);
  return {
    service: { recordsOf: records.of, recordsView: records.view },
    routes: {
      opsGetReport: ({ query }) => report.whole(query),
      opsListReportDays: async ({ query }) =>
        pageOfList(await report.days(query), { limit: Infinity, ...query }, 'date'),
      opsGetRecord: async ({ params }) => records.ofOne((await services.captains.get(params.id)).id),
      getRecord: ({ caller }) => records.ofOne(caller.id),
    },
    due: [{ name: 'sum-finished-days', run: sums.sumFinishedDays }],
  };
}
