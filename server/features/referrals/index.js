import { dialable } from '../../kernel/phoneNumbers.js';
import { createReferralService } from './service.js';

export const needs = ['db', 'clock', 'events', 'secrets', 'captains', 'notifications', 'settings', 'wallet'];

export function create(services) {
  const service = createReferralService(services);
  const recordPartner = ({ body }) => service.recordPartner({ ...body, phone: dialable(body.phone, 'phone') });
  return {
    service,
    routes: {
      listReferrals: ({ caller, query }) => service.listOf(caller.id, query),
      platformRecordPartner: recordPartner,
      opsRecordPartner: recordPartner,
    },
  };
}
