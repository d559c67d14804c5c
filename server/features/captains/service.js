import { randomInt } from 'node:crypto';
import { wordSearch } from '../../db/wordSearch.js';
import { Refusal, found } from '../../kernel/refusal.js';
import { captainQueries } from './queries.js';
import { searchQuery, searchWords } from './search.js';

// No letters or digits that are mistaken for one another when read out or copied by hand.
const INVITE_ALPHABET = 'ACDEFGHJKMNPQRTUVWXY34679';
const newInviteCode = () =>
  Array.from({ length: 6 }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join('');

export function createCaptainService({ db, clock, bus, events }) {
  const queries = captainQueries(db);
  const search = wordSearch(db, 'captainSearch');

  /**
   * Sends the captain's phone a new `status` frame after the commit. If only the captain and their order changed, the
   * caller may give `{ captain, order, loadedAt }` to save a read. `loadedAt` is from `performance.now()`.
   */
  const announce = (id, inHand) => bus.publishSoon('captain.changed', id, inHand);

  const index = (captain) => search.index(captain, searchWords(captain));

  const withLock = (id, work) => db.transaction(async () => work(found(await queries.lock(id))));

  async function create(fields) {
    const now = clock.now();
    const row = { ...fields, inviteCode: newInviteCode(), createdAt: now, availabilitySince: now };
    const captain = await queries.insert(row);
    if (!captain) return create(fields);
    await index(captain);
    return captain;
  }

  events.on('area.moved', ({ area }) => queries.setGovernorate(area.id, area.governorateId));

  return {
    announce,
    create,
    get: async (id) => found(await queries.find({ id })),
    findByPhone: (phone) => queries.find({ phone }),
    findByInviteCode: (inviteCode) => queries.find({ inviteCode, erasedAt: null }),

    /** Gives the number's owner, if it has one, and keeps it from changing hands until the transaction ends. */
    lockPhone: (phone) => db.lock(`phone:${phone}`).then(() => queries.find({ phone })),

    /** The given columns of several captains, by id. */
    byIds: async (ids, columns) => new Map((await queries.many(ids, ['id', ...columns])).map((row) => [row.id, row])),

    /** A subquery for another feature to join: who each captain is, and whether and where they work. */
    view: queries.shared,

    /** The same, with how each captain joined and whether they asked to leave. */
    accountsView: queries.accounts,

    /** A condition on a captain's `seq` that holds for those whom a typed name or phone finds. */
    matching: (seqColumn, typed) => search.condition(seqColumn, searchQuery(typed)),

    /** Runs `work` in a transaction that holds the captain's row. Lock the captain before any record of theirs. */
    withLock,

    /** Reads one captain inside the caller's own query. See `db.rowAt`. */
    rowAt: queries.rowAt,

    /** Locks a row that was read with `rowAt`. If it has changed since, the transaction is run again. */
    lockUnchanged: ({ id, version }) => queries.lockUnchanged(id, version),

    /** `withLock` for work that stores money or anything personal, neither of which a deleted account may gain. */
    withAccount: (id, work) =>
      withLock(id, (captain) => {
        if (captain.erasedAt) throw new Refusal('captain_erased');
        return work(captain);
      }),

    /** Sent with the transaction's other writes, so it gives no row. The caller announces the change. */
    updateWithCommit: queries.updateWithCommit,

    async update(id, changes) {
      const captain = await queries.update(id, changes);
      if ('name' in changes || 'phone' in changes) await index(captain);
      announce(id);
      return captain;
    },
  };
}
