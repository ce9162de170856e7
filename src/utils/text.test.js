import {getInitials, getProductInitials} from './text';

test('a person’s initials are those of the first and last name', () => {
  expect(getInitials('Ana María Ruiz')).toBe('AR');
});

test.each([
  ['Sencha Tin 100 g', 'ST'],
  [' taro  milk tea', 'TM'],
  ['Croissant', 'C'],
])('the initials of the product “%s” are %s', (name, expected) => {
  expect(getProductInitials(name)).toBe(expected);
});
