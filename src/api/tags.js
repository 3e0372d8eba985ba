export const TAGS = {
  ACCOUNT: 'Account',
  AGENT: 'Agent',
  CALL: 'Call',
  DASHBOARD: 'Dashboard',
  DELIVERY: 'Delivery',
  DO_NOT_CALL: 'DoNotCall',
  IMPORT: 'Import',
  LEAD: 'Lead',
  MEETING: 'Meeting',
  ORGANISATION: 'Organisation',
  TEAM: 'Team',
};

/** The tag of any query over many records of `type`: a list, a count or a summary. */
export const getListTag = (type) => ({ type, id: 'LIST' });

/** The tag of a query about one record. */
export const getItemTag = (type, id) => ({ type, id });

// Other data that a change to each type affects.
const DEPENDENT_TAGS = {
  [TAGS.AGENT]: [TAGS.DASHBOARD, TAGS.LEAD],
  [TAGS.CALL]: [TAGS.DASHBOARD, getListTag(TAGS.LEAD)],
  [TAGS.DELIVERY]: [TAGS.DASHBOARD],
  [TAGS.DO_NOT_CALL]: [TAGS.LEAD],
  [TAGS.IMPORT]: [TAGS.DASHBOARD, getListTag(TAGS.LEAD)],
  [TAGS.LEAD]: [TAGS.DASHBOARD],
  [TAGS.MEETING]: [TAGS.DASHBOARD, getListTag(TAGS.LEAD)],
  [TAGS.ORGANISATION]: [TAGS.ACCOUNT, TAGS.DASHBOARD, TAGS.LEAD],
  [TAGS.TEAM]: [TAGS.ACCOUNT, TAGS.DASHBOARD, TAGS.LEAD, TAGS.MEETING],
};

/**
 * Returns the tags to invalidate after record `id` of `type` was created, changed or deleted.
 * Without `id`, every record of `type` counts as changed.
 */
export function getChangeTags(type, id) {
  const ownTags = id ? [getListTag(type), getItemTag(type, id)] : [type];
  return [...ownTags, ...(DEPENDENT_TAGS[type] ?? [])];
}
