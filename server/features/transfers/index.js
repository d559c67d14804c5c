import { createBatches } from './batches.js';
import { createPayoutMethods } from './payoutMethods.js';
import { createResults } from './results.js';
import { createTransferService } from './service.js';
import { createWeeklyRun } from './weeklyRun.js';

export const needs = [
  'db',
  'clock',
  'events',
  'hub',
  'alerts',
  'audit',
  'captains',
  'notifications',
  'settings',
  'wallet',
];

export function create(services) {
  const service = createTransferService(services);
  const methods = createPayoutMethods(services);
  const batches = createBatches(services, service);
  const results = createResults(services, service);
  return {
    service: { keepBack: service.keepBack, payoutAccounts: methods.accounts },
    routes: {
      getPayoutMethod: ({ caller }) => methods.get(caller.id),
      setPayoutMethod: ({ caller, body }) => methods.set(caller.id, body),
      getTransferQuote: ({ caller }) => service.quote(caller.id),
      requestTransfer: ({ caller, body }) => service.requestNextDay(caller.id, body.quoted),
      listTransfers: ({ caller, query }) => service.listOf(caller.id, query),
      getTransfer: ({ caller, params }) => service.get(caller.id, params.id),
      opsListTransfers: ({ query }) => service.listForStaff(query),
      opsGetPayouts: batches.overview,
      opsCreatePayoutBatch: ({ caller }) => batches.create(caller),
      opsListPayoutBatches: ({ query }) => batches.list(query),
      opsGetPayoutFile: ({ caller, params }) => batches.file(caller, params.id),
      opsRecordTransferResult: ({ params, body }) => results.recordOne(params.id, body),
      opsPreviewPayoutResults: ({ file, language }) => results.previewFile(file, language),
      opsImportPayoutResults: ({ file, language }) => results.importFile(file, language),
    },
    due: [{ name: 'weekly-payouts', everySeconds: 30, run: createWeeklyRun(services, service) }],
  };
}
