import { assert, constantFrom, property, stringMatching } from 'fast-check';

import { extractCode } from './forms';

test('extractCode recovers a code from pasted text', () => {
  assert(
    property(
      stringMatching(/^\d{6}$/),
      constantFrom('', ' ', 'Your Tailscope sign-in code is '),
      constantFrom('', ' ', '-', '\u00a0'),
      constantFrom('', '\n', '\n\nIt works once, for 10 minutes.'),
      (code, prefix, separator, suffix) => {
        const text = prefix + code.slice(0, 3) + separator + code.slice(3) + suffix;

        expect(extractCode(text)).toBe(code);
      },
    ),
  );
});
