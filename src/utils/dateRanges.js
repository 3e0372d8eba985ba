/** The values of the API's `range` parameter, as a filter chip names them. */
export const DATE_RANGE_LABELS = { today: 'Today', '7d': 'Last 7 days', '30d': 'Last 30 days' };
