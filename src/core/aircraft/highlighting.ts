export type TextSegment = { text: string; isMatch: boolean };

const MAX_JOINED_WORD_COUNT = 3;

/** Returns the words, the joins of adjacent words ("rv 7") and the parts of words ("c172"). */
function listTerms(queryText: string): string[] {
  const words = queryText.match(/[a-z\d]+/gi) ?? [];
  const joinedWords = words.flatMap((_word, start) =>
    Array.from({ length: MAX_JOINED_WORD_COUNT }, (_, offset) =>
      words.slice(start, start + offset + 1).join(''),
    ),
  );
  const wordParts = queryText.match(/[a-z]{3,}|\d{2,}[a-z]*/gi) ?? [];
  return [...joinedWords, ...wordParts].filter((term) => term.length > 1);
}

/** Splits `text` around the terms of `queryText`, ignoring case, spaces and punctuation. */
export function splitMatches(text: string, queryText: string): TextSegment[] {
  const patterns = listTerms(queryText)
    .sort((first, second) => second.length - first.length)
    .map((term) => term.split('').join("[-' ./]?"));
  if (patterns.length === 0) return [{ text, isMatch: false }];
  // With a capturing group, split() returns the matches at the odd indexes.
  return text
    .split(new RegExp(`(${patterns.join('|')})`, 'i'))
    .map((segment, index) => ({ text: segment, isMatch: index % 2 === 1 }))
    .filter((segment) => segment.text !== '');
}
