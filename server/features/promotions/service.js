import { Refusal, found } from '../../kernel/refusal.js';
import { promotionQueries } from './queries.js';

/** The platform's own promotions, which Home shows in its carousel. */
export function createPromotionService({ db, clock, hub, areas, captains }) {
  const queries = promotionQueries(db);

  async function changing(write, areaIds = []) {
    for (const areaId of areaIds) await areas.get(areaId);
    const promotion = found(await write());
    hub.toAllCaptains('promotions_changed', {});
    return promotion;
  }

  return {
    list: queries.list,
    listFor: async (captainId, paging) =>
      queries.listRunning((await captains.get(captainId)).areaId, clock.now(), paging),
    async create(promotion) {
      if (promotion.endsAt <= clock.now()) throw new Refusal('promotion_already_ended');
      return changing(() => queries.insert(promotion), promotion.areaIds);
    },
    update: (id, promotion) => changing(() => queries.update(id, promotion), promotion.areaIds),
    remove: (id) => changing(() => queries.delete(id)),
  };
}
