import { AppConfig } from '@sekka/core/contract/config.js';
import { DEFAULT_SETTINGS } from '@sekka/core/contract/ops/settings.js';
import { offsetChangesAround } from '../../kernel/cairo.js';
import { coalesce } from '../../kernel/coalesce.js';
import { RESYNC } from '../../realtime/bus.js';
import { settingsQueries } from './queries.js';

export function createSettingsService({ db, bus, hub, clock }) {
  const queries = settingsQueries(db);
  const offsetsByYear = {};
  let current = DEFAULT_SETTINGS;

  const read = async () => ({ ...DEFAULT_SETTINGS, ...(await queries.changed()) });
  const reload = coalesce(async () => {
    current = await read();
  });

  // The change applies at once. Reloading then corrects the result if two changes arrived out of order.
  bus.subscribe('settings.changed', (changes) => {
    current = { ...current, ...changes };
    return reload();
  });
  bus.subscribe(RESYNC, reload);

  function appConfig(settings = current) {
    const serverTime = clock.now();
    const year = serverTime.getUTCFullYear();
    return { ...settings, serverTime, cairoOffsets: (offsetsByYear[year] ??= offsetChangesAround(year)) };
  }

  return {
    reload,
    appConfig,
    /** Every setting, from memory. */
    current: () => current,

    update: (changes) =>
      db.transaction(async () => {
        await queries.save(changes);
        const settings = await read();
        const reachesApp = (name) => name in AppConfig.shape && changes[name] !== current[name];
        bus.publish('settings.changed', changes);
        if (Object.keys(changes).some(reachesApp)) hub.toAllCaptains('config', appConfig(settings));
        return settings;
      }),
  };
}
