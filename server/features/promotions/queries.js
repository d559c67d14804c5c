import { page } from '../../db/paging.js';

const by = ['endsAt', 'seq'];

export const promotionQueries = (db) => ({
  list: (paging) => page(db('promotions'), paging, { by }),

  listRunning(areaId, now, paging) {
    const running = db('promotions').where('startsAt', '<=', now).where('endsAt', '>', now);
    const inArea = running.whereRaw("(area_ids = '{}' or ?::uuid = any(area_ids))", [areaId]);
    return page(inArea, paging, { by, direction: 'asc' });
  },

  insert: async (promotion) => (await db('promotions').insert(promotion, '*'))[0],
  update: async (id, promotion) => (await db('promotions').where({ id }).update(promotion, '*'))[0],
  delete: async (id) => (await db('promotions').where({ id }).delete('*'))[0],
});
