import { createPromotionService } from './service.js';

export const needs = ['db', 'clock', 'hub', 'areas', 'captains'];

export function create(services) {
  const service = createPromotionService(services);
  return {
    service,
    routes: {
      listPromotions: ({ caller, query }) => service.listFor(caller.id, query),
      opsListPromotions: ({ query }) => service.list(query),
      opsCreatePromotion: ({ body }) => service.create(body),
      opsUpdatePromotion: ({ params, body }) => service.update(params.id, body),
      async opsDeletePromotion({ params, note }) {
        const { titleAr, startsAt, endsAt } = await service.remove(params.id);
        note({ subjectName: titleAr, startsAt, endsAt });
      },
    },
  };
}
