import { replaceEqualDeep } from '@tanstack/query-core';
import { createStore } from 'zustand/vanilla';

/** The server's settings. Their last copy stands in until they can be read again. */
export function createConfig({ api, clock, lifecycle, realtime, storage }) {
  const store = createStore(() => ({ config: null, error: null }));
  const saved = storage.cache('config', 1);

  function take({ serverTime, ...settings }) {
    clock.sync(Date.parse(serverTime));
    const before = store.getState().config;
    const config = replaceEqualDeep(before, settings);
    if (config !== before) saved.write(config);
    store.setState({ config, error: null });
  }

  /** It never rejects: a failure is in the store. */
  const refresh = () => api.getConfig().catch((error) => store.setState({ error }));

  api.onReply(({ name, data }) => {
    if (name === 'getConfig') take(data);
    if (name === 'catchUp') take(data.config);
  });
  realtime.on('config', take);
  lifecycle.onResume(refresh);

  return {
    store,
    refresh,
    load: async () => store.setState({ config: await saved.read() }),
    start: refresh,
  };
}
