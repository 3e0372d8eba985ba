const CREATED_AT = '2027-01-12T18:00:00Z';

export const createConnection = () => ({
  hostedFormUrl: 'https://api.leadline.example/forms/token',
  embedCode: '<iframe src="https://api.leadline.example/forms/token"></iframe>',
  consentWording: 'I agree that Brightfield Solar may call me.',
});

export const createDelivery = (overrides) => ({
  id: 'delivery-1',
  tool: 'webflow',
  toolName: 'Webflow',
  result: 'created',
  lead: { id: 'lead-1', name: 'Hana Sato', phone: '+14155550123' },
  hasConsent: true,
  isTest: false,
  error: '',
  message: '',
  createdAt: CREATED_AT,
  ...overrides,
});

export const createImport = (overrides) => ({
  id: 'import-1',
  fileName: 'Spring fair.csv',
  status: 'draft',
  hasConsent: false,
  shouldCall: false,
  rowCount: 1200,
  processedCount: 0,
  createdCount: 0,
  updatedCount: 0,
  skippedCount: 0,
  doNotCallCount: 0,
  createdAt: CREATED_AT,
  columns: [
    { heading: 'Who', leadField: 'extra', samples: ['Hana Sato'] },
    { heading: 'Mobile', leadField: 'phone', samples: ['415 555 0123'] },
  ],
  rows: [
    { rowNumber: 2, name: '', phone: '+14155550123', email: '', isDoNotCall: false, problem: '' },
  ],
  skipCounts: [],
  ...overrides,
});

export const createSkippedRow = (overrides) => ({
  id: 1,
  rowNumber: 7,
  reason: 'missing_phone',
  message: 'There is no phone number.',
  name: 'Owen Castillo',
  phone: '',
  leadId: null,
  ...overrides,
});
