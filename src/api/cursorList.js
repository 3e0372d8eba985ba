import { useSelector } from 'react-redux';
import { baseApi } from './baseApi';

const omitEmptyValues = (params) =>
  Object.fromEntries(Object.entries(params).filter(([, value]) => value !== '' && value != null));

/**
 * Defines an infinite query over a `{ results, next }` endpoint. The hook's argument is an object
 * of query parameters; empty ones are not sent.
 *
 * @param build The endpoint builder of `injectEndpoints`.
 * @param {object} options `url`, and any other option of `build.infiniteQuery`.
 */
export function buildCursorListQuery(build, { url, ...options }) {
  return build.infiniteQuery({
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: (lastPage) => lastPage.next,
    },
    query: ({ queryArg, pageParam }) => ({
      url,
      params: omitEmptyValues({ ...queryArg, cursor: pageParam }),
    }),
    ...options,
  });
}

/** Returns the rows of every loaded page in `data`, the result of a cursor list query. */
export function getListRows(data) {
  return data?.pages.flatMap((page) => page.results) ?? [];
}

function findCachedListRow(state, endpointName, id) {
  const selectEntry = baseApi.endpoints[endpointName].select;
  return baseApi.util
    .selectCachedArgsForQuery(state, endpointName)
    .map((queryArg) => selectEntry(queryArg)(state))
    .sort((first, second) => (second.fulfilledTimeStamp ?? 0) - (first.fulfilledTimeStamp ?? 0))
    .flatMap(({ data }) => getListRows(data))
    .find((row) => row.id === id);
}

/** Returns row `id` from the cached results of the cursor list `endpointName`, if it is there. */
export function useCachedListRow(endpointName, id) {
  return useSelector((state) => findCachedListRow(state, endpointName, id));
}
