import { api, buildCursorListQuery, getChangeTags, getListTag, TAGS } from '../../api';

export const {
  useAddDoNotCallEntryMutation,
  useLiftDoNotCallEntryMutation,
  useListDoNotCallPagesInfiniteQuery,
} = api
  .enhanceEndpoints({
    endpoints: {
      addDoNotCallEntry: { invalidatesTags: getChangeTags(TAGS.DO_NOT_CALL) },
      liftDoNotCallEntry: { invalidatesTags: getChangeTags(TAGS.DO_NOT_CALL) },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listDoNotCallPages: buildCursorListQuery(build, {
        url: '/do-not-call',
        providesTags: [getListTag(TAGS.DO_NOT_CALL)],
      }),
    }),
  });
