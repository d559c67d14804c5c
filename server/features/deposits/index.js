import { inEgp } from '@sekka/core/rules/money.js';
import { createDeposits } from './deposits.js';
import { createPayIns } from './payIns.js';

export const needs = ['db', 'clock', 'events', 'hub', 'captains', 'media', 'notifications', 'transfers', 'wallet'];

/** Cash that captains hand in. */
export function create(services) {
  const deposits = createDeposits(services);
  const payIns = createPayIns(services, deposits);
  return {
    routes: {
      opsRecordDeposit: ({ params, body }) => deposits.record(params.id, body).then(inEgp),
      opsReverseDeposit: ({ params, body }) => deposits.reverse(params.id, body.note).then(inEgp),
      sendPayIn: ({ caller, body }) => payIns.send(caller.id, body),
      listPayIns: ({ caller, query }) => payIns.listOf(caller.id, query),
      opsListPayIns: ({ query }) => payIns.queue(query),
      opsGetPayInPhoto: ({ params }) => payIns.photoOf(params.id),
      opsConfirmPayIn: ({ params, body }) => payIns.confirm(params.id, body),
      opsRejectPayIn: ({ params, body }) => payIns.reject(params.id, body.reason),
    },
  };
}
