import { SYSTEM_PARTS } from '@sekka/core/contract/ops/system.js';
import { HOUR } from '@sekka/core/rules/time.js';
import { partQueries } from './queries.js';

const UNUSED = { succeededAt: null, failedAt: null, lastError: null };
const alertKindOf = (name) => `${name}_failing`;

/** Stores what this process has seen of each part, and alerts admins to one that keeps failing. */
export function createStatus({ db, options, vitals, alerts }) {
  const queries = partQueries(db);

  async function save() {
    const news = vitals.takeNews();
    await queries.save(news);
    for (const { name, state, since, failedAt } of news) {
      const kind = alertKindOf(name);
      if (state === 'recovered') await alerts.resolve([kind], {});
      if (state !== 'down' || (await alerts.isOpen(kind))) continue;
      // An alert that was closed while the part is still down comes back in the next hour.
      await alerts.raise({ kind, key: `${kind}:${since.getTime()}:${Math.floor((failedAt - since) / HOUR)}` });
    }
  }

  async function stateOf({ name, succeededAt, failedAt }) {
    if (name === 'webhooks' && !options.webhook) return 'off';
    if (failedAt > succeededAt || (await alerts.isOpen(alertKindOf(name)))) return 'failing';
    return succeededAt ? 'working' : 'unused';
  }

  async function read() {
    await save();
    const saved = await queries.all();
    const parts = SYSTEM_PARTS.map((name) => saved.find((part) => part.name === name) ?? { name, ...UNUSED });
    for (const part of parts) part.state = await stateOf(part);
    return parts;
  }

  return { save, read };
}
