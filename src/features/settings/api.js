import { api, getChangeTags, getListTag, TAGS } from '../../api';

const changesOrganisation = { invalidatesTags: getChangeTags(TAGS.ORGANISATION) };

/** Shows a changed switch before the server answers, and turns it back on a failure. */
function applyProfileSwitches({ patchedProfileChangeRequest }, { dispatch, queryFulfilled }) {
  const switches = Object.entries(patchedProfileChangeRequest).filter(
    ([, value]) => typeof value === 'boolean',
  );
  const patch = dispatch(
    api.util.updateQueryData('getProfile', undefined, (profile) => {
      Object.assign(profile, Object.fromEntries(switches));
    }),
  );
  queryFulfilled.catch(patch.undo);
}

export const {
  useGetProfileQuery,
  useRotateIntakeSecretMutation,
  useUpdateOrganisationMutation,
  useUpdateProfileMutation,
  useUpdateStageLabelsMutation,
} = api.enhanceEndpoints({
  endpoints: {
    getProfile: { providesTags: [getListTag(TAGS.TEAM)] },
    updateProfile: {
      invalidatesTags: getChangeTags(TAGS.TEAM),
      onQueryStarted: applyProfileSwitches,
    },
    rotateIntakeSecret: changesOrganisation,
    updateOrganisation: changesOrganisation,
    updateStageLabels: changesOrganisation,
  },
});
