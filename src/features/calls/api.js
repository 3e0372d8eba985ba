import { api, buildCursorListQuery, getChangeTags, getItemTag, getListTag, TAGS } from '../../api';

export const {
  useGetCallQuery,
  useGetCallTotalsQuery,
  useListCallPagesInfiniteQuery,
  useStartCallMutation,
} = api
  .enhanceEndpoints({
    endpoints: {
      getCall: { providesTags: (_result, _error, { callId }) => [getItemTag(TAGS.CALL, callId)] },
      getCallTotals: { providesTags: [getListTag(TAGS.CALL)] },
      startCall: {
        invalidatesTags: (_result, _error, { newCallRequest }) => [
          ...getChangeTags(TAGS.CALL),
          getItemTag(TAGS.LEAD, newCallRequest.leadId),
        ],
      },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listCallPages: buildCursorListQuery(build, {
        url: '/calls',
        providesTags: [getListTag(TAGS.CALL)],
      }),
    }),
  });
