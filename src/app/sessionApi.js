import { api, getListTag, TAGS } from '../api';

export const sessionApi = api.enhanceEndpoints({
  endpoints: {
    getAccount: { providesTags: [getListTag(TAGS.ACCOUNT)] },
    getOrganisation: { providesTags: [getListTag(TAGS.ORGANISATION)] },
  },
});

export const { useGetAccountQuery, useGetOrganisationQuery } = sessionApi;
