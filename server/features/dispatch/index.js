import { createDispatchService } from './service.js';

export const needs = [
  'db',
  'clock',
  'events',
  'bus',
  'hub',
  'eachApart',
  'metrics',
  'captains',
  'notifications',
  'orders',
  'presence',
  'settings',
  'uptime',
  'wallet',
];

export function create(services) {
  const service = createDispatchService(services);
  return {
    service,
    start: service.resendPending,
    routes: {
      answerOffer: ({ caller, params, body }) => service.answer(caller.id, params.id, body.response),
      opsListCandidates: ({ params }) => service.listCandidates(params.id),
      async opsOfferOrder({ params, body, note }) {
        const offer = await service.offerTo(params.id, body.captainId);
        note({ captainId: offer.captainId, subjectName: offer.order.externalId });
        return offer;
      },
    },
    frames: {
      offer_response: { captain: ({ caller, data }) => service.answer(caller.id, data.offerId, data.response) },
    },
    due: [
      { name: 'expire-offers', everySeconds: 0.5, run: service.expireRunOut },
      { name: 'offer-waiting-orders', everySeconds: 2, run: service.sweep },
    ],
  };
}
