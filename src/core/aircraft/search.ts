import { isValidTailNumber, normalizeTailNumber } from './tailNumber';

export const MIN_QUERY_LENGTH = 2;
/** The server's limits. */
export const MAX_QUERY_LENGTH = 100;
export const MAX_RESULT_LIMIT = 500;

export type TextSegment = { text: string; isMatch: boolean };

/** "N152" is a tail number. "152" can be one too, but more probably is a model. */
export function isTailNumberQuery(queryText: string): boolean {
  return isValidTailNumber(normalizeTailNumber(queryText));
}

/** Splits `text` around the words of `queryText`, ignoring case, spaces and punctuation. */
export function splitMatches(text: string, queryText: string): TextSegment[] {
  const words = queryText.match(/[a-z\d]{2,}|\d/gi) ?? [];
  // The parts of a word match by themselves too: the "172" of "c172".
  const parts = queryText.match(/[a-z]{3,}|\d{2,}[a-z]*/gi) ?? [];
  const patterns = [...words, ...parts]
    .sort((first, second) => second.length - first.length)
    .map((term) => term.split('').join("[-' ./]?"));
  if (patterns.length === 0) return [{ text, isMatch: false }];
  // With a capturing group, split() returns the matches at the odd indexes.
  return text
    .split(new RegExp(`(${patterns.join('|')})`, 'i'))
    .map((segment, index) => ({ text: segment, isMatch: index % 2 === 1 }))
    .filter((segment) => segment.text !== '');
}
