import { page } from '../../db/paging.js';

// Where a captain was is kept only while someone has to act on it.
const NO_POSITION = { lat: null, lng: null, positionAt: null };
const VIEW_COLUMNS = [
  ...['id', 'seq', 'kind', 'urgency', 'createdAt', 'resolvedAt'],
  ...['captainId', 'orderId', 'areaId', 'lat', 'lng', 'positionAt'],
];

export function alertQueries(db) {
  const open = (kinds) => db('alerts').whereNull('resolvedAt').whereIn('kind', kinds);

  /** The open alerts that no mail has told of, but for those of an area that was mailed about after `quietSince`. */
  const toMail = (quietSince) =>
    db('alerts')
      .where({ resolvedAt: null, mailedAt: null })
      .whereNotExists(
        db('alerts as told')
          .whereRaw('told.kind = alerts.kind and told.area_id = alerts.area_id')
          .where('told.mailedAt', '>', quietSince),
      );

  return {
    open,
    view: (kinds) => db(open(kinds).select(VIEW_COLUMNS).as('alerts')),
    groupsToMail: (quietSince) => toMail(quietSince).distinct('kind', 'areaId', 'urgency').orderBy('urgency'),
    markMailed: (group, quietSince, mailedAt) =>
      toMail(quietSince).where(group).update({ mailedAt }, ['id', 'kind', 'areaId']),
    find: (id, kinds) => db('alerts').where({ id }).whereIn('kind', kinds).first(),
    listOpen: (kinds, paging) => page(open(kinds), paging, { by: ['urgency', 'seq'], direction: 'asc' }),
    insert: async (alert) => (await db('alerts').insert(alert, '*').onConflict('key').ignore())[0],
    updateOpen: async (id, changes) => (await db('alerts').where({ id, resolvedAt: null }).update(changes, '*'))[0],
    resolve: (kinds, where, resolvedAt) =>
      open(kinds)
        .where(where)
        .update({ ...NO_POSITION, resolvedAt }, '*'),
    erasePositions: (captainId) => db('alerts').where({ captainId }).update(NO_POSITION),
  };
}
