// US registration numbers (14 CFR 47.15). The server's tail_numbers.py has the same rules.

const MAX_TAIL_NUMBER_LENGTH = 6;
/** Whitespace, the hyphen, U+2010 to U+2015 (dashes) and U+2212 (minus). */
const SEPARATOR_PATTERN = /[\s\-\u2010-\u2015\u2212]/g;
const TAIL_NUMBER_PATTERN = /^N[1-9]\d{0,4}[A-HJ-NP-Z]{0,2}$/;

/** Returns `text` in uppercase, without spaces and dashes. */
export function normalizeTailNumber(text: string): string {
  return text.replace(SEPARATOR_PATTERN, '').toUpperCase();
}

/** Tests a normalized value. */
export function isValidTailNumber(tailNumber: string): boolean {
  return tailNumber.length <= MAX_TAIL_NUMBER_LENGTH && TAIL_NUMBER_PATTERN.test(tailNumber);
}

/** Returns the tail number in typed `text`, accepting a missing N, O for 0 and I for 1. */
export function parseTailNumber(text: string): string | null {
  // A tail number never contains I or O, so either one is a mistyped digit.
  const tailNumber = normalizeTailNumber(text)
    .replace(/^N?/, 'N')
    .replace(/O/g, '0')
    .replace(/I/g, '1');
  return isValidTailNumber(tailNumber) ? tailNumber : null;
}
