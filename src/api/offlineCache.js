import { createTransform } from 'redux-persist';
import { baseApi } from './baseApi';
import { isAccessRefused } from './errors';

export const MAX_CACHED_QUERY_COUNT = 150;
export const MAX_PERSISTED_PAGE_COUNT = 2;
// Android limits a stored value to about 2 MB. Escaping and multi-byte text add to this length.
export const MAX_PERSISTED_LENGTH = 600_000;

/** Returns the `[cacheKey, entry]` pairs worth keeping, the most recently fetched first. */
function listRetainedQueries(queries) {
  return Object.entries(queries)
    .filter(([, entry]) => entry.data !== undefined && !isAccessRefused(entry.error))
    .sort(([, first], [, second]) => second.fulfilledTimeStamp - first.fulfilledTimeStamp)
    .slice(0, MAX_CACHED_QUERY_COUNT);
}

/**
 * RTK Query evicts an invalidated result that no screen is showing, so every live event would
 * remove details that must stay readable offline. This middleware keeps the most recent results;
 * a screen refetches its result when it mounts.
 */
export const retainRecentQueries = (store) => (next) => (action) => {
  if (baseApi.internalActions.removeQueryResult.match(action)) {
    const retainedQueries = listRetainedQueries(store.getState()[baseApi.reducerPath].queries);
    if (retainedQueries.some(([cacheKey]) => cacheKey === action.payload.queryCacheKey)) {
      return action;
    }
  }
  return next(action);
};

function limitPageCount(data) {
  if (!data?.pageParams) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

/** Returns the part of RTK Query's state to store on the device. */
export function getPersistedApiState({ queries, provided }) {
  const persisted = { queries: {}, mutations: {}, provided: { tags: {}, keys: {} } };
  let remainingLength = MAX_PERSISTED_LENGTH;

  for (const [cacheKey, { error, ...entry }] of listRetainedQueries(queries)) {
    // Rehydration would drop an entry stored while its refetch was pending.
    const persistedEntry = { ...entry, status: 'fulfilled', data: limitPageCount(entry.data) };
    const { length } = JSON.stringify(persistedEntry);
    if (length <= remainingLength) {
      remainingLength -= length;
      persisted.queries[cacheKey] = persistedEntry;
      persisted.provided.keys[cacheKey] = provided.keys[cacheKey] ?? [];
    }
  }
  return persisted;
}

export const offlineCacheTransform = createTransform(getPersistedApiState, (state) => state, {
  whitelist: [baseApi.reducerPath],
});
