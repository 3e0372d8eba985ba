import { networkChanged, socketChanged } from '../src/app/connectivitySlice';
import {
  accountLoaded,
  organisationLoaded,
  organisationSelected,
  signedIn,
} from '../src/app/sessionSlice';
import { createAppStore } from '../src/app/store';
import { createFakeServices } from './fakeServices';
import { createAccount, createMembership, createOrganisation, TOKEN } from './fixtures';

/**
 * Returns `{ store, startPersistence, services }` for a signed-in member who is online.
 *
 * @param {object} [options]
 * @param {'admin' | 'manager' | 'rep'} [options.role]
 * @param {object} [options.organisation] Overrides fields of the organisation.
 * @param {object | null} [options.account] Replaces the account; null is signed out.
 * @param {boolean} [options.isOffline]
 * @param {object} [options.services] A result of `createFakeServices`.
 */
export function createTestStore({
  role = 'admin',
  organisation,
  account = createAccount({ memberships: [createMembership({ role })] }),
  isOffline = false,
  services = createFakeServices(),
} = {}) {
  const { store, startPersistence } = createAppStore(services);
  store.dispatch(networkChanged(!isOffline));
  store.dispatch(socketChanged(!isOffline));

  if (account) {
    store.dispatch(signedIn(TOKEN));
    store.dispatch(accountLoaded(account));
  }
  if (account?.memberships.length) {
    store.dispatch(organisationSelected(account.memberships[0].orgId));
    store.dispatch(organisationLoaded(createOrganisation(organisation)));
  }
  return { store, startPersistence, services };
}
