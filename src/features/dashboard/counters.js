import { ROUTES } from '../../navigation/routes';

/** Returns the six counters, each with the tab and filters that list exactly what it counts. */
export function getCounterDefinitions(isRep) {
  return [
    {
      key: 'newLeads',
      label: 'New leads',
      icon: 'account-plus-outline',
      tone: 'blue',
      tabName: ROUTES.LEADS,
    },
    {
      key: 'calls',
      label: isRep ? 'Transfers' : 'Calls',
      icon: 'phone-outline',
      tone: 'violet',
      tabName: ROUTES.CALLS,
      filters: isRep ? { includeMissed: 'true' } : {},
    },
    {
      key: 'answeredRate',
      label: isRep ? 'Accepted' : 'Answered',
      unit: '%',
      icon: 'phone-check-outline',
      tone: 'amber',
      tabName: ROUTES.CALLS,
      filters: isRep ? { answered: 'true' } : { answered: 'true', direction: 'outbound' },
    },
    {
      key: 'qualifiedLeads',
      label: 'Qualified',
      icon: 'check-decagram-outline',
      tone: 'teal',
      tabName: ROUTES.LEADS,
      filters: { milestone: 'qualified' },
    },
    {
      key: 'meetingsBooked',
      label: 'Meetings',
      icon: 'calendar-check-outline',
      tone: 'violet',
      tabName: ROUTES.MEETINGS,
    },
    {
      key: 'dealsWon',
      label: 'Deals won',
      icon: 'trophy-outline',
      tone: 'green',
      tabName: ROUTES.LEADS,
      filters: { milestone: 'won' },
    },
  ];
}

/** Returns the change of counter `key`. A period without calls has no rate to compare with. */
export function getCounterChange(key, counters, previousCounters) {
  const hasNoRate =
    key === 'answeredRate' && (counters.calls === 0 || previousCounters.calls === 0);
  return hasNoRate ? 0 : counters[key] - previousCounters[key];
}
