import { api, getListTag, TAGS } from '../../api';

export const { useGetDashboardQuery } = api.enhanceEndpoints({
  endpoints: { getDashboard: { providesTags: [getListTag(TAGS.DASHBOARD)] } },
});
