import { Refusal } from '../../kernel/refusal.js';
import { termsQueries } from './queries.js';

export function createTermsService({ db, clock, hub, captains }) {
  const queries = termsQueries(db);
  const currentVersion = async () => (await queries.newest('version')).version;

  return {
    currentVersion,
    current: () => queries.newest(),
    list: queries.list,

    accept: (captainId, versionRead) =>
      captains.withLock(captainId, async () => {
        const version = await currentVersion();
        if ((versionRead ?? version) !== version) throw new Refusal('terms_changed');
        await queries.insertAcceptance({ captainId, version, acceptedAt: clock.now() });
        return captains.update(captainId, { termsVersion: version });
      }),

    publish: ({ textAr, textEn }) =>
      db.transaction(async () => {
        await db.lock('terms');
        const last = await queries.newest();
        if (last.textAr === textAr && last.textEn === textEn) throw new Refusal('terms_unchanged');
        const terms = await queries.insert({ version: last.version + 1, textAr, textEn, publishedAt: clock.now() });
        hub.toAllCaptains('terms', terms);
        return terms;
      }),
  };
}
