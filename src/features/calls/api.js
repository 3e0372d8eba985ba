import { api, getChangeTags, getItemTag, TAGS } from '../../api';

export const { useStartCallMutation } = api.enhanceEndpoints({
  endpoints: {
    startCall: {
      invalidatesTags: (_result, _error, { newCallRequest }) => [
        ...getChangeTags(TAGS.CALL),
        getItemTag(TAGS.LEAD, newCallRequest.leadId),
      ],
    },
  },
});
