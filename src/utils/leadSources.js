/** The values of a lead's `source`, as the app names them. */
export const SOURCE_LABELS = {
  web_form: 'Web form',
  manual: 'Added manually',
  inbound_call: 'Inbound call',
  import: 'Imported',
};
