import { MINUTE } from '@sekka/core/rules/time.js';
import { summaryOf } from './scrub.js';

const PATIENCE_MS = MINUTE;

/** Notes in memory how each part of the system last fared, so that a success costs no write. */
export function createVitals(clock) {
  let news = new Map();
  const failingSince = new Map();

  const tell = (name, facts) => news.set(name, { ...news.get(name), name, ...facts });

  /** `work` names one of several things that a part does, so that the success of another does not hide its failure. */
  function succeeded(name, work = name) {
    tell(name, { succeededAt: clock.now(), ...(failingSince.delete(work) && { state: 'recovered' }) });
  }

  /** A failure that does not count towards an alert. */
  const stumbled = (name, error) => tell(name, { failedAt: clock.now(), lastError: summaryOf(error) });

  function failed(name, error, work = name) {
    const since = failingSince.get(work) ?? clock.now();
    failingSince.set(work, since);
    stumbled(name, error);
    if (clock.now() - since >= PATIENCE_MS) tell(name, { state: 'down', since });
  }

  /** Wraps a function so that each call's outcome is noted. */
  const watch =
    (name, call, work) =>
    async (...values) => {
      try {
        const result = await call(...values);
        succeeded(name, work);
        return result;
      } catch (error) {
        failed(name, error, work);
        throw error;
      }
    };

  return {
    succeeded,
    stumbled,
    failed,
    watch,

    /** An adapter whose named methods are watched. */
    watched(name, adapter, methods) {
      const wrap = (method) => [method, watch(name, (...values) => adapter[method](...values), `${name}.${method}`)];
      return { ...adapter, ...Object.fromEntries(methods.map(wrap)) };
    },

    /** What has happened since the last call. `state` is 'down' once a part has done nothing but fail for a minute. */
    takeNews() {
      const taken = [...news.values()];
      news = new Map();
      return taken;
    },
  };
}
