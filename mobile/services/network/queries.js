import { MINUTE } from '@sekka/core/rules/time.js';
import { QueryClient } from '@tanstack/query-core';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/query-persist-client-core';
import { ignore } from '../../utils/ignore.js';
import { firstPage, persistenceFor } from './queryPersistence.js';

const filterFor = (routeNames) => ({ predicate: ({ queryKey }) => routeNames.includes(queryKey[0]) });

/** The cache of server data, kept per captain. A query's key starts with the name of its route. */
export function createQueries({ adapters, api, connectivity, lifecycle, realtime }) {
  // Our own connectivity decides when to try again, so the library never pauses for the system's idea of it.
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: MINUTE,
        gcTime: Infinity,
        retry: (failures, error) => failures < 1 && error.status >= 500,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const toldByFrames = new Set();
  let stopSaving = ignore;
  let persistence = null;

  async function refresh(routeNames) {
    const filter = filterFor(routeNames);
    // A first load that is under way may have been read before the change.
    await client.cancelQueries(filter);
    // Every page that is held would be read again, so a list that nobody is looking at keeps only its first.
    for (const query of client.getQueryCache().findAll({ ...filter, type: 'inactive' })) {
      if (query.state.data?.pageParams) query.setState({ data: firstPage(query.state.data) });
    }
    await client.invalidateQueries(filter);
  }

  const refetchOnScreen = () =>
    client.refetchQueries(
      { type: 'active', predicate: (query) => query.isStale() || query.state.status === 'error' },
      { cancelRefetch: false },
    );

  const refreshAfterMissedNews = () => refresh([...toldByFrames]);

  // News that cannot wait moves the balance or brings a notification. With neither, a screen is read when next shown.
  api.onReply(({ name, data }) => {
    if (name !== 'catchUp') return;
    const wallet = client.getQueryData(['getWallet', {}]);
    if (wallet && wallet.balanceEgp !== data.balanceEgp) refreshAfterMissedNews();
    else client.invalidateQueries({ ...filterFor([...toldByFrames]), refetchType: 'none' });
  });
  // With no network these can no longer be vouched for. The read fails, and their screens mark the data as saved.
  connectivity.store.subscribe(({ online }, before) => before.online && !online && refresh([...toldByFrames]));
  connectivity.onOnline(refetchOnScreen);
  lifecycle.onResume(refetchOnScreen);

  return {
    client,
    /** Reads these routes again: at once where they are on screen, and otherwise when they next are. */
    refresh,
    refreshAfterMissedNews,

    /** Refreshes these routes whenever such a frame arrives or turns out to have been missed. */
    refreshOn(frameType, routeNames) {
      routeNames.forEach((name) => toldByFrames.add(name));
      realtime.on(frameType, () => refresh(routeNames));
    },

    async open(captainId) {
      persistence = { queryClient: client, ...persistenceFor(captainId, adapters) };
      await persistQueryClientRestore(persistence).catch(ignore);
      await client.invalidateQueries({ refetchType: 'none' });
      stopSaving = persistQueryClientSubscribe(persistence);
    },

    async close({ signedOut }) {
      // Emptied while it is still being saved, so that a save which is waiting its turn holds nothing.
      if (signedOut) client.clear();
      stopSaving();
      if (signedOut) await persistence?.persister.removeClient();
    },
  };
}
