import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { isAccessRefused, useCachedListRow } from '../../api';
import { useRole } from '../../app/sessionHooks';
import { useDebouncedValue, useMutationFeedback, useOpenUrl } from '../../hooks';
import { ROLES, ROUTES } from '../../navigation/routes';
import { useStartCallMutation } from '../calls/api';
import { useGetLeadQuery, useUpdateLeadMutation } from './api';

const ARRIVAL_TINT_MS = 3000;

/**
 * Returns `{ query, lead }`. Until the detail has loaded, `lead` is the cached list row, which has
 * no answers, timeline or blockers. It is undefined once the lead is deleted or reassigned away.
 */
export function useLead(leadId) {
  const query = useGetLeadQuery({ leadId });
  const row = useCachedListRow('listLeadPages', leadId);

  return { query, lead: isAccessRefused(query.error) ? undefined : (query.currentData ?? row) };
}

/** Holds the list's search and filters. New `routeParams`, from a dashboard counter, replace them. */
export function useLeadFilters(routeParams) {
  const [appliedParams, setAppliedParams] = useState(routeParams);
  const [filters, setFilters] = useState(routeParams ?? {});
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText.trim());
  const search = searchText && debouncedText;

  if (routeParams !== appliedParams) {
    setAppliedParams(routeParams);
    setFilters(routeParams ?? {});
    setSearchText('');
  }

  const { stage, ownerId, source, range, milestone } = filters;
  const countParams = { ownerId, source, range, milestone, search: search || undefined };
  const listParams = { ...countParams, stage };
  return {
    filters,
    searchText,
    countParams,
    listParams,
    isFiltered: Object.values(listParams).some(Boolean),
    setSearchText,
    changeFilters: (changes) => setFilters({ ...filters, ...changes }),
    clearFilters() {
      setFilters({});
      setSearchText('');
    },
  };
}

/**
 * Returns the creation time in milliseconds after which a row counts as an arrival. It catches up
 * with the newest row shortly after that row is in view.
 *
 * @param {object[] | undefined} rows Undefined until the list has loaded.
 */
export function useArrivalThreshold(rows, isTopInView) {
  const newestTime = rows?.length > 0 ? Date.parse(rows[0].createdAt) : 0;
  const [threshold, setThreshold] = useState(Infinity);

  if (rows && threshold === Infinity) {
    setThreshold(newestTime);
  }
  useEffect(() => {
    if (!isTopInView || newestTime <= threshold) {
      return undefined;
    }
    const timer = setTimeout(() => setThreshold(newestTime), ARRIVAL_TINT_MS);
    return () => clearTimeout(timer);
  }, [isTopInView, newestTime, threshold]);

  return threshold;
}

/** Returns `[changeLead(lead, changes, successMessage), isSaving]`, which reports in a snackbar. */
export function useChangeLead() {
  const reportMutation = useMutationFeedback();
  const [updateLead, { isLoading }] = useUpdateLeadMutation();
  const changeLead = useCallback(
    (lead, changes, successMessage) =>
      reportMutation(
        updateLead({ leadId: lead.id, patchedLeadChangesRequest: changes }),
        successMessage,
      ),
    [reportMutation, updateLead],
  );
  return [changeLead, isLoading];
}

/** Returns `[togglePause(lead), isSaving]`. */
export function useTogglePause() {
  const [changeLead, isSaving] = useChangeLead();
  const togglePause = useCallback(
    (lead) =>
      changeLead(
        lead,
        { followUpPaused: !lead.followUpPaused },
        lead.followUpPaused ? 'Follow-up resumed' : 'Follow-up paused',
      ),
    [changeLead],
  );
  return [togglePause, isSaving];
}

/**
 * "Call now". For a lead without consent, `callLead` first opens the ConsentDialog that the caller
 * renders with `consentDialogProps`.
 */
export function useCallLead() {
  const navigation = useNavigation();
  const isRep = useRole() === ROLES.REP;
  const reportMutation = useMutationFeedback();
  const [startCall, { isLoading: isStarting }] = useStartCallMutation();
  const [leadWithoutConsent, setLeadWithoutConsent] = useState(null);

  const dialLead = useCallback(
    async (lead) => {
      const request = startCall({ newCallRequest: { leadId: lead.id } });
      const { data: call } = await reportMutation(request, isRep ? 'Call started' : undefined);
      // A representative cannot open a call until it is transferred to them.
      if (call && !isRep) {
        navigation.navigate(ROUTES.LIVE_CALL, { callId: call.id });
      }
    },
    [isRep, navigation, reportMutation, startCall],
  );
  const callLead = useCallback(
    (lead) => (lead.hasConsent ? dialLead(lead) : setLeadWithoutConsent(lead)),
    [dialLead],
  );

  const consentDialogProps = {
    lead: leadWithoutConsent,
    confirmLabel: 'Yes, call now',
    onRecorded: dialLead,
    onClose: () => setLeadWithoutConsent(null),
  };
  return { callLead, isStarting, consentDialogProps };
}

/** Returns `{ openDialler, openEmail }`, which pass `lead` to the phone's own apps. */
export function useContactLead(lead) {
  const openUrl = useOpenUrl();

  return {
    openDialler: () => openUrl(`tel:${lead.phone}`),
    openEmail: () => openUrl(`mailto:${encodeURIComponent(lead.email).replace('%40', '@')}`),
  };
}
