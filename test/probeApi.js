import { api, buildCursorListQuery, getItemTag, getListTag, TAGS } from '../src/api';

/** Endpoints for testing the API layer apart from any feature. */
export const probeApi = api.injectEndpoints({
  endpoints: (build) => ({
    getProbe: build.query({
      query: (id) => ({ url: `/probes/${id}` }),
      providesTags: (_result, _error, id) => [getItemTag(TAGS.LEAD, id)],
    }),
    createProbe: build.mutation({ query: (body) => ({ url: '/probes', method: 'POST', body }) }),
    listProbePages: buildCursorListQuery(build, {
      url: '/probes',
      providesTags: [getListTag(TAGS.LEAD)],
    }),
  }),
});

/** Fetches probe `id` for a screen that stays open. */
export const subscribeToProbe = (store, id) =>
  store.dispatch(probeApi.endpoints.getProbe.initiate(id));

/** Fetches probe `id` for a screen that closes afterwards. */
export async function fetchProbe(store, id) {
  const subscription = subscribeToProbe(store, id);
  const result = await subscription;
  subscription.unsubscribe();
  return result;
}

export const getCachedProbe = (store, id) =>
  probeApi.endpoints.getProbe.select(id)(store.getState()).data;
