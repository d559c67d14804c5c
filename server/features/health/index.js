import { Refusal } from '../../kernel/refusal.js';
import { within } from '../../kernel/within.js';
import { openApiDocument } from './openApi.js';

const READY_MS = 2000;

export const needs = ['db', 'bus', 'hub', 'secrets', 'options', 'metrics', 'staff'];

/** What the server says of itself. */
export function create({ db, bus, hub, metrics, options, secrets, staff }) {
  let openApi;
  metrics.gauge('sockets', 'Open sockets of captains', () => hub.local.allSockets('captain').length);

  async function checkReady() {
    if (!bus.isListening()) throw new Refusal('unavailable');
    await within(READY_MS, 'The database is not answering, or every connection is busy', db.rows('select 1')).catch(
      (cause) => {
        throw new Refusal('unavailable', {}, { cause });
      },
    );
  }

  async function operator(token) {
    // Compared as keyed hashes, so that timing shows nothing of the token.
    const isScraper = options.metricsToken && secrets.keyedHash(token) === secrets.keyedHash(options.metricsToken);
    if (isScraper) return { kind: 'operator', id: 'scraper' };
    const member = await staff.authenticate(token);
    if (member.role !== 'admin') throw new Refusal('forbidden');
    return member;
  }

  return {
    authenticate: { operator },
    routes: {
      getHealth: () => ({ ok: true }),
      getReadiness: checkReady,
      getOpenApi: () => ({ content: (openApi ??= JSON.stringify(openApiDocument())) }),
      getMetrics: async () => ({ content: await metrics.text() }),
    },
  };
}
