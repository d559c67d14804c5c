import { found } from '../../kernel/refusal.js';
import { promotionQueries } from './queries.js';

/** The platform's own offers, which Home shows in its carousel. */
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
    create: (promotion) => changing(() => queries.insert(promotion), promotion.areaIds),
    update: (id, promotion) => changing(() => queries.update(id, promotion), promotion.areaIds),
    remove: async (id) => void (await changing(() => queries.delete(id))),
  };
}
