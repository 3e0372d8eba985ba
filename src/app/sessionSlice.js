import { createAction, createSlice } from '@reduxjs/toolkit';

/** The server no longer accepts the token. */
export const sessionExpired = createAction('session/sessionExpired');

const initialState = {
  token: null,
  // The latest response of GET /auth/session.
  account: null,
  organisationId: null,
  // The latest response of GET /organisation.
  organisation: null,
  hasExpired: false,
};

const findMembership = ({ account, organisationId }) =>
  account?.memberships.find(({ orgId }) => orgId === organisationId);

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    tokenRestored(state, { payload: token }) {
      state.token = token;
    },
    signedIn: (_state, { payload: token }) => ({ ...initialState, token }),
    signedOut: (_state, { payload: { hasExpired } }) => ({ ...initialState, hasExpired }),
    accountLoaded(state, { payload: account }) {
      state.account = account;
    },
    organisationSelected(state, { payload: organisationId }) {
      state.organisationId = organisationId;
      state.organisation = null;
    },
    organisationLoaded(state, { payload: organisation }) {
      state.organisation = organisation;
    },
  },
  selectors: {
    selectToken: (state) => state.token,
    selectAccount: (state) => state.account,
    selectOrganisationId: (state) => state.organisationId,
    selectOrganisation: (state) => state.organisation,
    selectMembership: findMembership,
    selectHasSessionExpired: (state) => state.hasExpired,
    /** False while a signed-in user's account or organisation has never been fetched. */
    selectIsSessionLoaded: ({ token, account, organisation }) =>
      !token || Boolean(account && (organisation || account.memberships.length === 0)),
  },
});

export const {
  accountLoaded,
  organisationLoaded,
  organisationSelected,
  signedIn,
  signedOut,
  tokenRestored,
} = sessionSlice.actions;

export const {
  selectAccount,
  selectHasSessionExpired,
  selectIsSessionLoaded,
  selectMembership,
  selectOrganisation,
  selectOrganisationId,
  selectToken,
} = sessionSlice.selectors;
