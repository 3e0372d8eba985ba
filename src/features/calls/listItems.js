import { formatDay, formatInZone, getDayKey, getDayOffset } from '../../utils/dates';

/** With more live calls than this, their cards are compact so that the list stays in reach. */
const MAX_FULL_CARD_COUNT = 2;

function createHeading(instant, dayKey, timeZone) {
  const hasRelativeName = getDayOffset(instant, timeZone) >= -1;
  return {
    type: 'heading',
    id: dayKey,
    title: formatDay(instant, timeZone),
    detail: hasRelativeName ? formatInZone(instant, timeZone, 'EEE, MMM d') : undefined,
  };
}

/** Returns the list's items: `liveCalls` first, then `endedCalls` under one heading per day. */
export function buildListItems({ liveCalls, endedCalls, timeZone }) {
  // The two lists load separately, so a call that has just ended can be in both.
  const endedIds = new Set(endedCalls.map((call) => call.id));
  const pinnedCalls = liveCalls.filter((call) => !endedIds.has(call.id));
  const isCompact = pinnedCalls.length > MAX_FULL_CARD_COUNT;
  const liveItems = pinnedCalls.map((call) => ({ type: 'live', id: call.id, call, isCompact }));

  const dayKeys = endedCalls.map((call) => getDayKey(call.startedAt, timeZone));
  const endedItems = endedCalls.flatMap((call, index) => {
    const isFirst = dayKeys[index] !== dayKeys[index - 1];
    const isLast = dayKeys[index] !== dayKeys[index + 1];
    const row = { type: 'ended', id: call.id, call, isFirst, isLast };
    return isFirst ? [createHeading(call.startedAt, dayKeys[index], timeZone), row] : [row];
  });

  return [...liveItems, ...endedItems];
}
