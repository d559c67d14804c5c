import { createPromotionService } from './service.js';

export function promotions(services) {
  const service = createPromotionService(services);
  return {
    service,
    routes: {
      listPromotions: ({ caller, query }) => service.listFor(caller.id, query),
      opsListPromotions: ({ query }) => service.list(query),
      opsCreatePromotion: ({ body }) => service.create(body),
      opsUpdatePromotion: ({ params, body }) => service.update(params.id, body),
      opsDeletePromotion: ({ params }) => service.remove(params.id),
    },
  };
}
