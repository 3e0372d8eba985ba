import { api, buildCursorListQuery, getChangeTags, getItemTag, getListTag, TAGS } from '../../api';

const providesMeetingList = { providesTags: [getListTag(TAGS.MEETING)] };

// A refusal invalidates too: it means that the slots on screen are out of date.
const changesMeeting = {
  invalidatesTags: (meeting, _error, { meetingId }) => [
    ...getChangeTags(TAGS.MEETING, meeting?.id ?? meetingId),
    ...(meeting ? [getItemTag(TAGS.LEAD, meeting.leadId)] : []),
  ],
};

export const {
  useBookMeetingMutation,
  useCancelMeetingMutation,
  useCountMeetingsByDayQuery,
  useGetMeetingQuery,
  useListFreeSlotsQuery,
  useListMeetingPagesInfiniteQuery,
  useListMeetingsQuery,
  useRescheduleMeetingMutation,
} = api
  .enhanceEndpoints({
    endpoints: {
      bookMeeting: changesMeeting,
      cancelMeeting: changesMeeting,
      rescheduleMeeting: changesMeeting,
      countMeetingsByDay: providesMeetingList,
      listFreeSlots: providesMeetingList,
      listMeetings: providesMeetingList,
      getMeeting: {
        providesTags: (meeting, _error, { meetingId }) => [
          getItemTag(TAGS.MEETING, meetingId),
          ...(meeting ? [getItemTag(TAGS.LEAD, meeting.leadId)] : []),
        ],
      },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listMeetingPages: buildCursorListQuery(build, { url: '/meetings', ...providesMeetingList }),
    }),
  });
