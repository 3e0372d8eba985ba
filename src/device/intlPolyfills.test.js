import { tzOffset } from '@date-fns/tz';

const NativeDateTimeFormat = Intl.DateTimeFormat;

beforeAll(() => {
  // Hermes lacks these, so the polyfill must not depend on them.
  for (const name of ['Locale', 'PluralRules', 'ListFormat', 'supportedValuesOf']) {
    delete Intl[name];
  }
  delete Intl.NumberFormat.prototype.formatToParts;

  // The polyfill reads the device's time zone from the constructor that it replaces.
  jest
    .spyOn(NativeDateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ locale: 'en-US', timeZone: 'Europe/Berlin' });

  require('./intlPolyfills');
});

test('replaces DateTimeFormat', () => {
  expect(Intl.DateTimeFormat).not.toBe(NativeDateTimeFormat);
});

test('keeps the device time zone as the default', () => {
  expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe('Europe/Berlin');
});

test.each([
  ['America/Los_Angeles', '2027-01-14T12:00:00Z', -480],
  ['America/Los_Angeles', '2027-07-14T12:00:00Z', -420],
  ['Asia/Kathmandu', '2027-01-14T12:00:00Z', 345],
  ['Europe/London', '2027-01-14T12:00:00Z', 0],
  ['UTC', '2027-01-14T12:00:00Z', 0],
])('the offset of %s at %s is %i minutes', (timeZone, instant, expected) => {
  expect(tzOffset(timeZone, new Date(instant))).toBeCloseTo(expected);
});
