import {
  api,
  buildCursorListQuery,
  buildUploadRequest,
  dispatchOnSuccess,
  getChangeTags,
  getItemTag,
  getListTag,
  TAGS,
} from '../../api';

const DELIVERY_PAGE_SIZE = 10;
const EXPORT_TIMEOUT_MS = 5 * 60_000;

/** Stores a mutation's response as the import's current state, which saves a second request. */
const cacheImport = dispatchOnSuccess((leadImport) =>
  api.util.upsertQueryEntries([
    { endpointName: 'getImport', arg: { importId: leadImport.id }, value: leadImport },
  ]),
);

export const {
  useChangeImportColumnsMutation,
  useConfirmImportMutation,
  useDownloadLeadsMutation,
  useGetFormConnectionQuery,
  useGetImportQuery,
  useListDeliveryPagesInfiniteQuery,
  useListImportsQuery,
  useListSkippedRowPagesInfiniteQuery,
  useSendTestLeadMutation,
  useUploadImportMutation,
} = api
  .enhanceEndpoints({
    endpoints: {
      getFormConnection: { providesTags: [getListTag(TAGS.ORGANISATION)] },
      sendTestLead: {
        invalidatesTags: [...getChangeTags(TAGS.DELIVERY), getListTag(TAGS.LEAD)],
      },
      listImports: { providesTags: [getListTag(TAGS.IMPORT)] },
      getImport: {
        providesTags: (_result, _error, { importId }) => [getItemTag(TAGS.IMPORT, importId)],
      },
      changeImportColumns: { onQueryStarted: cacheImport },
      confirmImport: {
        onQueryStarted: cacheImport,
        invalidatesTags: (_result, _error, { importId }) => getChangeTags(TAGS.IMPORT, importId),
      },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listDeliveryPages: buildCursorListQuery(build, {
        url: `/form-connection/deliveries?limit=${DELIVERY_PAGE_SIZE}`,
        providesTags: [getListTag(TAGS.DELIVERY), getListTag(TAGS.LEAD)],
      }),
      uploadImport: build.mutation({
        query: ({ document, onProgress }) =>
          buildUploadRequest({ url: '/leads/imports', document, onProgress }),
        onQueryStarted: cacheImport,
      }),
      listSkippedRowPages: buildCursorListQuery(build, {
        query: ({ queryArg: { importId, reason }, pageParam }) => ({
          url: `/leads/imports/${importId}/skipped-rows`,
          params: { reason, cursor: pageParam || undefined },
        }),
        providesTags: (_result, _error, { importId }) => [getItemTag(TAGS.IMPORT, importId)],
      }),
      // A mutation, so that the file is never written to the offline cache.
      downloadLeads: build.mutation({
        query: (filters) => ({ url: '/leads/export', params: filters, timeout: EXPORT_TIMEOUT_MS }),
      }),
    }),
  });
