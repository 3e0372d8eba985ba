/** The icon of each value of a lead's `stage`, in funnel order. */
export const STAGE_ICONS = {
  new: 'account-plus-outline',
  contacted: 'phone-check-outline',
  qualified: 'check-decagram-outline',
  meeting_booked: 'calendar-check-outline',
  won: 'trophy-outline',
  lost: 'close-circle-outline',
};
