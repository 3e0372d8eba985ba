import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { appearanceChanged, selectAppearance } from './preferencesSlice';
import { signOut, switchOrganisation } from './sessionActions';
import { selectAccount, selectMembership, selectOrganisation } from './sessionSlice';

/** The signed-in user: `{ email, memberships }`. */
export function useAccount() {
  return useSelector(selectAccount);
}

/** The current membership: `{ id, name, role, orgId, organisationName }`. */
export function useMember() {
  return useSelector(selectMembership);
}

/** @returns {'admin' | 'manager' | 'rep'} */
export function useRole() {
  return useSelector((state) => selectMembership(state)?.role);
}

/** The current organisation, as in GET /organisation. */
export function useOrganisation() {
  return useSelector(selectOrganisation);
}

/** The IANA zone in which the app shows every time. */
export function useTimeZone() {
  return useSelector((state) => selectOrganisation(state)?.timezone);
}

export function useSignOut() {
  const dispatch = useDispatch();
  return useCallback(() => dispatch(signOut()), [dispatch]);
}

/** Returns `(organisationId) => void`, which opens that organisation's Dashboard. */
export function useSwitchOrganisation() {
  const dispatch = useDispatch();
  return useCallback((organisationId) => dispatch(switchOrganisation(organisationId)), [dispatch]);
}

/** Returns `[appearance, setAppearance]`, where `appearance` is `system`, `light` or `dark`. */
export function useAppearance() {
  const dispatch = useDispatch();
  const appearance = useSelector(selectAppearance);
  return [appearance, useCallback((value) => dispatch(appearanceChanged(value)), [dispatch])];
}
