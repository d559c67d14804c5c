import { createReferralService } from './service.js';

export function referrals(services) {
  const service = createReferralService(services);
  const recordPartner = ({ body }) => service.recordPartner(body);
  return {
    service,
    routes: {
      listReferrals: ({ caller, query }) => service.listOf(caller.id, query),
      platformRecordPartner: recordPartner,
      opsRecordPartner: recordPartner,
    },
  };
}
