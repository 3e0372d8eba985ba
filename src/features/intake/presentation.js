import { formatCount } from '../../utils/format';

export const MAX_FILE_BYTES = 50 * 1024 * 1024;
export const IMPORT_LIMITS = 'CSV or XLSX, up to 200,000 rows and 50 MB';

export const LEAD_FIELD_OPTIONS = [
  { value: 'phone', label: 'Phone', description: 'Of several, the first usable one is called' },
  { value: 'name', label: 'Name' },
  { value: 'first_name', label: 'First name' },
  { value: 'last_name', label: 'Last name' },
  { value: 'email', label: 'Email' },
  { value: 'consent', label: 'Consent', description: 'Empty or “no” means no consent' },
  { value: 'do_not_call', label: 'Do not call', description: 'Marked numbers are never called' },
  { value: 'timezone', label: 'Time zone' },
  { value: 'stage', label: 'Stage' },
  { value: 'extra', label: 'Extra field', description: 'Kept and shown on the lead' },
  { value: 'ignored', label: 'Leave out' },
];

export const SKIP_REASON_LABELS = {
  missing_phone: 'No number',
  invalid_phone: 'Unusable number',
  rounded_phone: 'Shortened number',
  extra_cells: 'Extra cells',
  duplicate_row: 'Repeated',
  existing_lead: 'Already a lead',
};

export const IMPORT_STATUS_BADGES = {
  running: { label: 'Importing', tone: 'blue' },
  completed: { label: 'Done', tone: 'green' },
  failed: { label: 'Stopped', tone: 'red' },
};

const DELIVERY_BADGES = {
  created: { label: 'New lead', tone: 'green', icon: 'account-plus-outline' },
  updated: { label: 'Updated', tone: 'blue', icon: 'account-sync-outline' },
  refused: { label: 'Refused', tone: 'red', icon: 'alert-circle-outline' },
  test: { label: 'Test', tone: 'violet', icon: 'flask-outline' },
};

export const getDeliveryBadge = ({ isTest, result }) => DELIVERY_BADGES[isTest ? 'test' : result];

/** Returns why a delivery made no lead or will bring no call, or undefined. */
export function getDeliveryNote({ result, message, isTest, hasConsent }) {
  if (result === 'refused') {
    return { text: message, tone: 'red' };
  }
  return hasConsent || isTest ? undefined : { text: 'Sent without consent to call', tone: 'amber' };
}

export function describeImportResult({ status, createdCount }) {
  if (status === 'failed') {
    return 'The import stopped';
  }
  return createdCount === 0 ? 'No new leads' : `${formatCount(createdCount, 'lead')} added`;
}

export function describeCalling({ hasConsent, shouldCall }) {
  if (shouldCall) {
    return 'Your agent will call them in calling hours, after new form leads.';
  }
  return hasConsent
    ? 'Nobody is called until you ask for it on a lead.'
    : 'No consent was recorded, so nobody is called.';
}
