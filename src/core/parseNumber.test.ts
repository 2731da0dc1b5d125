import * as fc from 'fast-check';

import { formatNumber } from './format';
import { parseNumber } from './parseNumber';

test.each([
  ['$85,000', 85000],
  [' 4,312.6 ', 4312.6],
  ['85 000', 85000],
  ['.5', 0.5],
  ['12.', 12],
  ['−5', -5],
])('parses %j as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each(['', '$', 'abc', '4,31', '0,500', '1.2.3', '1e5', '4.312,6'])('rejects %j', (text) => {
  expect(parseNumber(text)).toBeNull();
});

test('parses every formatted number back to its value', () => {
  fc.assert(
    fc.property(fc.integer(), (tenths) => {
      expect(parseNumber(formatNumber(tenths / 10, 1))).toBe(tenths / 10);
    }),
  );
});
