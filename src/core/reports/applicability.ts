import type { DirectiveReport } from './schema';
import { listItems, mapItems } from './sections';

export const TRUNCATION_NOTICE = '… [Shortened. Open the directive for the rest.]';

function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength + TRUNCATION_NOTICE.length
    ? text.slice(0, maxLength) + TRUNCATION_NOTICE
    : text;
}

function countBytes(texts: string[]): number {
  return new TextEncoder().encode(JSON.stringify(texts)).length;
}

/** Truncates the longest applicability texts to free at least `byteCount` bytes, if they can. */
export function shortenApplicability(report: DirectiveReport, byteCount: number): DirectiveReport {
  const texts = listItems(report).map(({ applicability }) => applicability ?? '');
  const maxBytes = countBytes(texts) - byteCount;
  const truncateTexts = (length: number): string[] =>
    texts.map((text) => truncateText(text, length));

  let maxLength = Math.max(0, ...texts.map(({ length }) => length));
  while (maxLength > 0 && countBytes(truncateTexts(maxLength)) > maxBytes) {
    maxLength = Math.floor(maxLength / 2);
  }
  return mapItems(report, (item) => ({
    ...item,
    applicability: item.applicability && truncateText(item.applicability, maxLength),
  }));
}
