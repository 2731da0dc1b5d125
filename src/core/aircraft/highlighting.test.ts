import * as fc from 'fast-check';

import { splitMatches } from './highlighting';

test.each([
  ['Cessna 172N Skyhawk', '172', ['172']],
  ['Cessna 172N Skyhawk', 'sky CESSNA', ['Cessna', 'Sky']],
  ['Cessna 172N Skyhawk', 'c172n', ['172N']],
  ['Cessna 172N Skyhawk', '172 n', ['172N']],
  ['Piper PA-28-181 Archer', 'pa28', ['PA-28']],
  ['Piper PA-28-181 Archer', 'archer 2', ['Archer']],
  ["Van's RV-7", 'vans rv 7', ["Van's RV-7"]],
  ['N172AB', 'n-172', ['N172']],
  ['Beech A36 Bonanza', '(.*', []],
])('in "%s", the query "%s" highlights %j', (text, queryText, expected) => {
  const matches = splitMatches(text, queryText).filter((segment) => segment.isMatch);

  expect(matches.map((segment) => segment.text)).toEqual(expected);
});

test('the segments always join to the original text', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (text, queryText) => {
      const segments = splitMatches(text, queryText);
      expect(segments.map((segment) => segment.text).join('')).toBe(text);
    }),
  );
});
