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
    // A first load that is still under way may bring data from before the change.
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

  // Urgent news always moves the balance or brings a notification. Without either, screens are read when next shown.
  api.onReply(({ name, data }) => {
    if (name !== 'catchUp') return;
    const wallet = client.getQueryData(['getWallet', {}]);
    if (wallet && wallet.balanceEgp !== data.balanceEgp) refreshAfterMissedNews();
    else client.invalidateQueries({ ...filterFor([...toldByFrames]), refetchType: 'none' });
  });
  // Frames cannot arrive with no network. Reading these queries now fails, which makes their screens mark them as
  // saved.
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
      // The cache is emptied before saving stops, so that a save which is still queued writes nothing of this
      // captain's.
      if (signedOut) client.clear();
      stopSaving();
      if (signedOut) await persistence?.persister.removeClient();
    },
  };
}
