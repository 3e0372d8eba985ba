import { formatPhone, isPossiblePhone } from './phone';

test.each([
  ['+14155550137', 'US', '(415) 555-0137'],
  ['+14155550137', 'GB', '+1 415 555 0137'],
  ['+14155550137', '', '+1 415 555 0137'],
  [null, 'US', ''],
])('formatPhone(%s, %s) is "%s"', (phone, country, expected) => {
  expect(formatPhone(phone, country)).toBe(expected);
});

test.each([
  ['+15550100200', 'GB', true],
  ['020 7946 0958', 'GB', true],
  ['555 0137', 'US', false],
  ['no number', 'US', false],
])('isPossiblePhone(%s, %s) is %s', (text, country, expected) => {
  expect(isPossiblePhone(text, country)).toBe(expected);
});
