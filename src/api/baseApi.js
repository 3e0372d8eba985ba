import { createApi } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';
import { sendRequest } from './baseQuery';
import { TAGS } from './tags';

/** The app's one RTK Query API. `generated/endpoints.js` and the features add its endpoints. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  tagTypes: Object.values(TAGS),
  endpoints: () => ({}),
  // A screen paints cached data at once and revalidates it. offlineCache.js bounds the cache.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  // The default would delay live updates until every request, uploads included, has finished.
  invalidationBehavior: 'immediately',
  extractRehydrationInfo: (action, { reducerPath }) =>
    action.type === REHYDRATE ? action.payload?.[reducerPath] : undefined,
});

/** Returns the action that refetches every query on screen. */
export const refetchActiveQueries = () => baseApi.util.invalidateTags(Object.values(TAGS));
