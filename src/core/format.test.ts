import { formatCount, formatDate, formatDecimal, formatNumber, joinFacts } from './format';

test.each([
  [2300, '2,300'],
  [4312.65, '4,312.65'],
])('formatDecimal(%d) is %s', (value, expected) => {
  expect(formatDecimal(value)).toBe(expected);
});

test('formatNumber pads to fractionDigits', () => {
  expect(formatNumber(4305, 1)).toBe('4,305.0');
});

test.each([
  [0, '0 seats'],
  [1, '1 seat'],
  [1200, '1,200 seats'],
])('formatCount(%d) is %s', (count, expected) => {
  expect(formatCount(count, 'seat')).toBe(expected);
});

test('formatDate keeps the calendar day of a date without a time', () => {
  expect(formatDate('2011-06-17')).toBe('Jun 17, 2011');
});

test('joinFacts omits absent parts', () => {
  expect(joinFacts('160 hp', null, '', false, '4 seats')).toBe('160 hp · 4 seats');
});
