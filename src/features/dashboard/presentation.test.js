import { formatDelay, getGreeting } from './presentation';

test.each([
  [0, '0 s'],
  [72, '1 min 12 s'],
  [1500, '25 min'],
  [11_130, '3 h 5 min'],
  [187_200, '2 d 4 h'],
])('a delay of %i seconds reads "%s"', (seconds, expected) => {
  expect(formatDelay(seconds)).toBe(expected);
});

test('the greeting follows the organisation’s time zone', () => {
  expect(getGreeting('2027-01-12T18:00:00Z', 'America/Los_Angeles')).toBe('Good morning');
});
