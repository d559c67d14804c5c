import { DAY } from '@sekka/core/rules/time.js';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

const FORMAT = 1;
const KEPT_QUERIES = 40;

export const firstPage = (data) =>
  data.pageParams ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

/** The newest queries, a page each, and their data alone: a failed refresh must not cost a screen its last copy. */
function serialize({ clientState, ...saved }) {
  const queries = [...clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, KEPT_QUERIES)
    .map(({ state, ...query }) => ({
      ...query,
      state: { ...state, data: firstPage(state.data), status: 'success', error: null, fetchFailureReason: null },
    }));
  return JSON.stringify({ ...saved, clientState: { mutations: [], queries } });
}

/** The options that keep one captain's queries on the phone. Another release of the app may read other shapes. */
export const persistenceFor = (captainId, { settings, storage }) => ({
  persister: createAsyncStoragePersister({ storage, key: `queries:${captainId}`, serialize }),
  buster: `${FORMAT}:${settings.appVersion}`,
  maxAge: 14 * DAY,
  dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data != null },
});
