import { DATE_RANGE_LABELS } from '../../utils/dateRanges';
import { CALL_OUTCOME_LABELS, CALL_STATUS_LABELS, DIRECTION_LABELS } from './components/callLabels';

const { completed, transferred, no_answer: noAnswer, failed } = CALL_STATUS_LABELS;

/** The label of each value of each filter. The keys are route params and API parameters alike. */
const FILTER_LABELS = {
  range: DATE_RANGE_LABELS,
  direction: DIRECTION_LABELS,
  status: { completed, transferred, no_answer: noAnswer, failed },
  outcome: CALL_OUTCOME_LABELS,
  answered: { true: 'Answered', false: 'Not answered' },
  includeMissed: { true: 'Including missed' },
  agentId: {},
  leadId: {},
};
const FALLBACK_LABELS = { agentId: 'One agent', leadId: 'One lead' };
const FILTER_KEYS = Object.keys(FILTER_LABELS);

export const NO_FILTERS = Object.fromEntries(FILTER_KEYS.map((key) => [key, undefined]));

export const QUICK_FILTERS = [
  { key: 'direction', value: 'inbound', label: DIRECTION_LABELS.inbound },
  { key: 'direction', value: 'outbound', label: DIRECTION_LABELS.outbound },
  { key: 'status', value: 'transferred', label: transferred },
];

const toOptions = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));

/** Returns the filters that are set in `routeParams`. */
export function getFilters(routeParams = {}) {
  return Object.fromEntries(
    FILTER_KEYS.filter((key) => routeParams[key]).map((key) => [key, String(routeParams[key])]),
  );
}

/** Returns `[{ key, label }]` for the applied filters; none when the quick toggles show them all. */
export function listRemovableFilters(filters, agents) {
  const isQuickFilter = ([key, value]) =>
    QUICK_FILTERS.some((filter) => filter.key === key && filter.value === value);
  const labels = {
    ...FILTER_LABELS,
    agentId: Object.fromEntries(agents.map(({ id, name }) => [id, name])),
  };

  const entries = Object.entries(filters);
  if (entries.every(isQuickFilter)) {
    return [];
  }
  return entries.map(([key, value]) => ({
    key,
    label: labels[key][value] ?? FALLBACK_LABELS[key] ?? value,
  }));
}

/** Returns the groups of the filter sheet. */
export function listFilterGroups(agents) {
  const agentOptions = agents.map(({ id, name }) => ({ value: id, label: name }));
  return [
    { key: 'range', title: 'Date', options: toOptions(FILTER_LABELS.range) },
    { key: 'status', title: 'Status', options: toOptions(FILTER_LABELS.status) },
    { key: 'outcome', title: 'Outcome', options: toOptions(FILTER_LABELS.outcome) },
    { key: 'agentId', title: 'Agent', options: agentOptions },
  ].filter(({ options }) => options.length > 1);
}
