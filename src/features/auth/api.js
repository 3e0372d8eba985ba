import { api } from '../../api';

export const {
  useCreateOrganisationMutation,
  useSendSignInCodeMutation,
  useVerifySignInCodeMutation,
} = api;
