import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';

dayjs.extend(customParseFormat);

const ISO_DATE_FORMAT = 'YYYY-MM-DD';
// The month precedes the day, as in US logbooks.
const TYPED_FORMATS = [
  'M D YYYY',
  'M D YY',
  'YYYY M D',
  'YYYY M DD',
  'MMM D YYYY',
  'D MMM YYYY',
  'D MMM YY',
];

export function getToday(): string {
  return dayjs().format(ISO_DATE_FORMAT);
}

/** Parses a typed date, such as "3/4/26" or "March 4, 2026", to YYYY-MM-DD. Returns null otherwise. */
export function parseDate(text: string): string | null {
  const parts = (text.toLowerCase().match(/[a-z]+|\d+/g) ?? []).map((part, index) => {
    if (/^[a-z]/.test(part)) return part.charAt(0).toUpperCase() + part.slice(1, 3);
    // The third part can be a two-digit year, whose leading zero is significant.
    return index < 2 ? String(Number(part)) : part;
  });
  const date = dayjs(parts.join(' '), TYPED_FORMATS, true);
  return date.isValid() ? date.format(ISO_DATE_FORMAT) : null;
}
