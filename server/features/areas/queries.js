import { page } from '../../db/paging.js';

const WITHOUT_SHAPE = ['id', 'seq', 'governorateId', 'nameAr', 'nameEn', 'open'];

export const areaQueries = (db) => ({
  governorates: (paging) => page(db('governorates'), paging, { by: ['id'], direction: 'asc' }),
  list: ({ polygons, ...paging }) =>
    page(db('areas').select(polygons ? '*' : WITHOUT_SHAPE), paging, { direction: 'asc' }),
  find: (id) => db('areas').where({ id }).first(),
  findWithoutShape: (id) => db('areas').where({ id }).first(WITHOUT_SHAPE),
  ids: () => db('areas').select('id'),
  allOpen: () => db('areas').where({ open: true }),
  insert: async (area) => (await db('areas').insert(area, '*'))[0],
  delete: async (id) => (await db('areas').where({ id }).delete(WITHOUT_SHAPE))[0],
  update: async (id, changes) =>
    (
      await db('areas')
        .where({ id })
        .update({ id, ...changes }, '*')
    )[0],
});
