import dayjs from 'dayjs';
import * as fc from 'fast-check';

import { parseDate } from './parseDate';

test.each([
  '3/4/2026',
  '03-04-26',
  ' 3.4.26 ',
  '2026-03-04',
  'mar 4, 2026',
  'MARCH 4 2026',
  '04MAR26',
])('parses %j as March 4, 2026', (text) => {
  expect(parseDate(text)).toBe('2026-03-04');
});

test.each([
  ['2/3/77', '1977-02-03'],
  ['2/3/05', '2005-02-03'],
])('expands the year of %s', (text, expected) => {
  expect(parseDate(text)).toBe(expected);
});

test.each(['', 'soon', '3/2026', '2/30/2026', '13/1/2026', '3/4/202'])('rejects %j', (text) => {
  expect(parseDate(text)).toBeNull();
});

test('parses every formatted date back to its value', () => {
  const formats = fc.constantFrom('M/D/YYYY', 'MM/DD/YYYY', 'MMM D, YYYY', 'YYYY-MM-DD');
  fc.assert(
    fc.property(fc.nat(40_000), formats, (dayCount, format) => {
      const date = dayjs('1940-01-01').add(dayCount, 'day');
      expect(parseDate(date.format(format))).toBe(date.format('YYYY-MM-DD'));
    }),
  );
});
