import { api, getChangeTags, getListTag, TAGS } from '../../api';

const MAX_PAGE_SIZE = 200;

const changesTeam = { invalidatesTags: getChangeTags(TAGS.TEAM) };

/** Pickers and the last-administrator rule need every member, so this follows the cursor. */
async function fetchWholeTeam(_argument, _api, _options, sendRequest) {
  const members = [];
  let cursor;
  do {
    const params = { limit: MAX_PAGE_SIZE, cursor };
    const { data, error } = await sendRequest({ url: '/team', params });
    if (error) {
      return { error };
    }
    members.push(...data.results);
    cursor = data.next;
  } while (cursor);
  return { data: members };
}

export const {
  useInviteMemberMutation,
  useListTeamQuery,
  useRemoveMemberMutation,
  useUpdateMemberMutation,
} = api
  .enhanceEndpoints({
    endpoints: { inviteMember: changesTeam, removeMember: changesTeam, updateMember: changesTeam },
  })
  .injectEndpoints({
    overrideExisting: true,
    endpoints: (build) => ({
      listTeam: build.query({ queryFn: fetchWholeTeam, providesTags: [getListTag(TAGS.TEAM)] }),
    }),
  });
