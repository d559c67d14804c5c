const MOST_MATCHES = 20;

export function identityQueries({ db, captains, documents, transfers }) {
  const numbers = () => db('nationalIds');

  /** The captains who have any of `values` in `column` of `source`. */
  const sharing = (source, column, values, name) =>
    db(source().as('theirs'))
      .whereRaw('?? = any(array(?))', [column, values])
      .select('captainId', db.raw('?::text as matched_on', [name]));

  return {
    hasNumber: async (captainId) => Boolean(await numbers().where({ captainId }).first()),
    saveNumber: (row) => numbers().insert(row).onConflict('captainId').merge(),
    deleteNumber: (captainId) => numbers().where({ captainId }).delete(),

    matches({ id: captainId, phone }) {
      const own = (source, column) => db(source().as('own')).where({ captainId }).select(column);
      const phones = () => db(captains.view().as('c')).select('id as captainId', 'phone');
      const ownAccounts = () => own(transfers.payoutAccounts, 'account');
      const found = sharing(numbers, 'numberHash', own(numbers, 'numberHash'), 'national_id').union([
        sharing(documents.plates, 'plate', own(documents.plates, 'plate'), 'plate'),
        sharing(transfers.payoutAccounts, 'account', ownAccounts(), 'payout_account'),
        // A mobile wallet is a phone number, so one captain's wallet may be the number that another signs in with.
        sharing(transfers.payoutAccounts, 'account', db.raw('select ?::text', [phone]), 'payout_account'),
        sharing(phones, 'phone', ownAccounts(), 'payout_account'),
      ]);
      const byCaptain = db(found.as('found'))
        .whereNot({ captainId })
        .groupBy('captainId')
        .select('captainId', db.raw('array_agg(matched_on order by matched_on) as "on"'));
      return db(byCaptain.as('m'))
        .join(captains.view().as('c'), 'c.id', 'm.captainId')
        .select('c.id', 'c.name', 'c.phone', 'c.status', 'c.statusReason', 'c.erasedAt', 'm.on')
        .orderByRaw("c.status = 'suspended' desc, c.seq")
        .limit(MOST_MATCHES);
    },
  };
}
