import { api } from '../api';
import { getSessionHeaders } from '../api/client';
import { sessionApi } from './sessionApi';
import {
  accountLoaded,
  organisationLoaded,
  organisationSelected,
  selectMembership,
  selectOrganisationId,
  selectToken,
  sessionExpired,
  signedIn,
  signedOut,
  tokenRestored,
} from './sessionSlice';

/** Runs every step, whether or not another one fails. */
const runAllSteps = (steps) => Promise.allSettled(steps.map(async (step) => step()));

/** Removes the current organisation's data from memory and from the device. */
const clearOrganisationData =
  () =>
  (dispatch, _getState, { flushStorage, idempotencyKeys, services }) => {
    idempotencyKeys.clear();
    dispatch(api.util.resetApiState());
    return runAllSteps([
      flushStorage,
      () => services.audioCache.clear(),
      () => services.notifications.cancelAll(),
    ]);
  };

/** Starts the session of `token`. The account and organisation load afterwards. */
export const signIn =
  (token) =>
  async (dispatch, _getState, { services }) => {
    await services.keychain.setToken(token);
    dispatch(signedIn(token));
  };

/**
 * Ends the session and leaves none of its data on the device. It works offline, and never waits
 * for the server to revoke the token.
 */
export const signOut =
  ({ hasExpired = false } = {}) =>
  async (dispatch, getState, { httpClient, services }) => {
    const token = selectToken(getState());
    dispatch(signedOut({ hasExpired }));
    if (token && !hasExpired) {
      const headers = getSessionHeaders({ token });
      runAllSteps([() => httpClient.delete('/auth/session', { headers })]);
    }
    await runAllSteps([
      () => dispatch(clearOrganisationData()),
      () => services.keychain.clearToken(),
    ]);
  };

/** Resumes the session of the keychain's token at launch. */
export const restoreSession =
  () =>
  async (dispatch, _getState, { services }) => {
    // An unreadable keychain, as after restoring a backup to another phone, means signed out.
    const token = await services.keychain.getToken().catch(() => null);
    await dispatch(token ? tokenRestored(token) : signOut());
  };

/** Fetches the user's memberships again. Rejects with an `ApiError`. */
export const loadAccount = () => (dispatch) =>
  dispatch(
    sessionApi.endpoints.getAccount.initiate(undefined, { forceRefetch: true, subscribe: false }),
  ).unwrap();

export const switchOrganisation = (organisationId) => async (dispatch, getState) => {
  const previousId = selectOrganisationId(getState());
  if (organisationId === previousId) {
    return;
  }
  dispatch(organisationSelected(organisationId));
  if (previousId) {
    await dispatch(clearOrganisationData());
  }
};

/** Registers the store's reactions to session events with the listener middleware. */
export function addSessionListeners(startListening) {
  startListening({
    actionCreator: sessionExpired,
    effect: (_action, { dispatch }) => dispatch(signOut({ hasExpired: true })),
  });

  startListening({
    matcher: sessionApi.endpoints.getAccount.matchFulfilled,
    effect: ({ payload: account }, { dispatch, getState }) => {
      const previousRole = selectMembership(getState())?.role;
      dispatch(accountLoaded(account));
      const membership = selectMembership(getState());
      if (!membership) {
        dispatch(switchOrganisation(account.memberships[0]?.orgId ?? null));
      } else if (previousRole && previousRole !== membership.role) {
        // The cache may hold records that the new role cannot see.
        dispatch(clearOrganisationData());
      }
    },
  });

  startListening({
    matcher: sessionApi.endpoints.getOrganisation.matchFulfilled,
    effect: ({ payload: organisation }, { dispatch }) => dispatch(organisationLoaded(organisation)),
  });
}
