import { page } from '../../db/paging.js';

export const auditQueries = ({ db, captains, staff }) => ({
  insert: (entry) => db('auditEntries').insert(entry),
  eraseDetails: (captainId) => db('auditEntries').where({ captainId }).update({ details: {} }),

  list({ cursor, limit, range, ...filters }) {
    const nameOf = (people, column) => db(people.view().as('person')).select('name').whereRaw('id = ??', [column]);
    const query = db('auditEntries')
      .select('*', nameOf(staff, 'staffId').as('staffName'), nameOf(captains, 'captainId').as('captainName'))
      .where(filters);
    if (range) query.where('createdAt', '>=', range[0]).where('createdAt', '<', range[1]);
    return page(query, { cursor, limit }, { by: ['createdAt', 'seq'] });
  },
});
