import { formatCount, formatDuration, formatFileSize } from './format';

test.each([
  [42.9, '0:42'],
  [725, '12:05'],
  [3725, '1:02:05'],
  [-1, '0:00'],
])('formatDuration(%d) is %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [10, '1 KB'],
  [36 * 1024, '36 KB'],
  [2.4 * 1024 * 1024, '2.4 MB'],
  [12 * 1024 * 1024, '12 MB'],
])('formatFileSize(%d) is %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

test.each([
  [1, '1 lead'],
  [1200, '1,200 leads'],
])('formatCount(%d) is %s', (count, expected) => {
  expect(formatCount(count, 'lead')).toBe(expected);
});
