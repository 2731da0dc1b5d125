import * as fc from 'fast-check';

import cases from '@test/fixtures/tailNumbers.json';

import { isValidTailNumber, normalizeTailNumber, parseTailNumber } from './tailNumber';

// The server's tests run the same cases.
test.each(cases)('"$text" parses to $parsed', ({ text, normalized, isValid, parsed }) => {
  expect(normalizeTailNumber(text)).toBe(normalized);
  expect(isValidTailNumber(normalized)).toBe(isValid);
  expect(parseTailNumber(text)).toBe(parsed);
});

test('case and separators never change the parsed tail number', () => {
  const tailNumbers = fc.stringMatching(/^N[1-9]\d{0,2}[A-HJ-NP-Z]{0,2}$/);
  fc.assert(
    fc.property(tailNumbers, fc.constantFrom('', ' ', '-', '—'), (tailNumber, separator) => {
      expect(parseTailNumber([...tailNumber.toLowerCase()].join(separator))).toBe(tailNumber);
    }),
  );
});
