import {
  api,
  buildCursorListQuery,
  dispatchOnSuccess,
  evictLeadData,
  getChangeTags,
  getItemTag,
  getLeadDeletionTags,
  getListTag,
  TAGS,
} from '../../api';

const getLeadChangeTags = (_result, _error, { leadId }) => getChangeTags(TAGS.LEAD, leadId);

/** The response is the new detail, so the screen shows it without waiting for a refetch. */
const storeLeadDetail = dispatchOnSuccess((lead) =>
  api.util.updateQueryData('getLead', { leadId: lead.id }, () => lead),
);

export const {
  useCreateLeadMutation,
  useDeleteLeadMutation,
  useGetLeadCountsQuery,
  useGetLeadQuery,
  useListLeadPagesInfiniteQuery,
  useScheduleFollowUpMutation,
  useUpdateLeadMutation,
} = api
  .enhanceEndpoints({
    endpoints: {
      getLead: { providesTags: (_result, _error, { leadId }) => [getItemTag(TAGS.LEAD, leadId)] },
      getLeadCounts: { providesTags: [getListTag(TAGS.LEAD)] },
      createLead: { invalidatesTags: getChangeTags(TAGS.LEAD) },
      updateLead: { invalidatesTags: getLeadChangeTags, onQueryStarted: storeLeadDetail },
      scheduleFollowUp: { invalidatesTags: getLeadChangeTags, onQueryStarted: storeLeadDetail },
      deleteLead: {
        invalidatesTags: (_result, _error, { leadId }) => getLeadDeletionTags(leadId),
        onQueryStarted: dispatchOnSuccess((_result, { leadId }) => evictLeadData(leadId)),
      },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listLeadPages: buildCursorListQuery(build, {
        url: '/leads',
        providesTags: [getListTag(TAGS.LEAD)],
      }),
    }),
  });
