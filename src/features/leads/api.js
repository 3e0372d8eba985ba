import { api, buildCursorListQuery, getChangeTags, getItemTag, getListTag, TAGS } from '../../api';

const getLeadChangeTags = (_result, _error, { leadId }) => getChangeTags(TAGS.LEAD, leadId);

/** The response is the new detail, so the screen shows it without waiting for a refetch. */
async function storeLeadDetail(_argument, { dispatch, queryFulfilled }) {
  const response = await queryFulfilled.catch(() => null);
  if (response) {
    const { data: lead } = response;
    dispatch(api.util.updateQueryData('getLead', { leadId: lead.id }, () => lead));
  }
}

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
        invalidatesTags: (_result, _error, { leadId }) => [
          ...getChangeTags(TAGS.LEAD, leadId),
          TAGS.CALL,
          TAGS.MEETING,
        ],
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
