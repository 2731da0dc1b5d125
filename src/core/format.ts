import dayjs from 'dayjs';

// Reused, because toLocaleString builds a formatter per call, which is too slow for the radar.
const decimalFormatter = new Intl.NumberFormat('en-US');

/** Formats `value` with thousands separators and the decimals that it has, up to three. */
export function formatDecimal(value: number): string {
  return decimalFormatter.format(value);
}

/** Formats `value` with thousands separators and exactly `fractionDigits` decimals. */
export function formatNumber(value: number, fractionDigits = 0): string {
  return value.toLocaleString('en-US', {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** A date without a time keeps its calendar day in every time zone. */
export function formatDate(isoDate: string): string {
  return dayjs(isoDate).format('MMM D, YYYY');
}

/** Joins the parts that have a value with a middle dot. */
export function joinFacts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
