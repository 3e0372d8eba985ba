import { DATE_RANGE_LABELS } from '../../utils/dateRanges';
import { formatTime, formatTimeOrDate, getDayOffset } from '../../utils/dates';
import { formatCount, formatNumber } from '../../utils/format';

export const UNASSIGNED_LABEL = 'Unassigned';

export const LEAD_NOT_FOUND_PROPS = {
  notFoundTitle: 'This lead is no longer here',
  notFoundMessage: 'It was deleted or reassigned.',
};

/** Returns the text beside a list row's stage: what is happening now, else the last contact. */
export function describeLeadActivity(lead, timeZone) {
  if (lead.isOnCall) {
    return 'On a call now';
  }
  if (lead.isTest) {
    return 'Test lead';
  }
  if (lead.followUpPaused && (lead.nextCallAt || !lead.lastContactAt)) {
    return 'Follow-up paused';
  }
  if (lead.lastContactAt) {
    return formatTimeOrDate(lead.lastContactAt, timeZone);
  }
  if (lead.nextCallAt) {
    const callName = lead.attempts === 0 ? 'First call' : 'Next call';
    return getDayOffset(lead.nextCallAt, timeZone) === 0
      ? `${callName} at ${formatTime(lead.nextCallAt, timeZone)}`
      : `${callName} ${lowerRelativeDay(formatTimeOrDate(lead.nextCallAt, timeZone))}`;
  }
  return lead.hasConsent ? 'Not contacted' : 'No consent yet';
}

/** Adapts a date that starts with `Today`, `Tomorrow` or `Yesterday` to the middle of a sentence. */
export function lowerRelativeDay(text) {
  return text.replace(/^(Today|Tomorrow|Yesterday)/, (word) => word.toLowerCase());
}

/** `212`, or `10,000+` once `count` has reached the server's `limit`. */
export function formatCappedNumber(count, limit) {
  return `${formatNumber(count)}${count >= limit ? '+' : ''}`;
}

/** Returns the header's subtitle for `counts`, the response of GET /leads/counts. */
export function describeLeadCounts({ total, limit, addedToday }, isFiltered) {
  const totalText =
    total >= limit ? `${formatCappedNumber(total, limit)} leads` : formatCount(total, 'lead');
  if (isFiltered) {
    return `${totalText} found`;
  }
  if (total === 0) {
    return 'No leads yet';
  }
  return addedToday > 0 ? `${totalText} · ${formatNumber(addedToday)} added today` : totalText;
}

/** Names the filter that a dashboard counter applied, such as `Won · Last 7 days`. */
export function describeRangeFilter({ range, milestone }, stageLabels) {
  return `${stageLabels[milestone] ?? 'Added'} · ${DATE_RANGE_LABELS[range]}`;
}
