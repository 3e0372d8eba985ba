import { getInitials } from './Avatar';

test.each([
  ['Hana Sato', 'HS'],
  ['  maría de la Cruz ', 'MC'],
  ['Émile', 'É'],
  ['"Bob" O’Neil 🙂', 'BO'],
  ['李 明', '李明'],
  ['+1 (415) 555-0137', ''],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
