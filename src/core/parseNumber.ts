// Commas must separate thousands: "4,31" may be a mistyped 4,310 or a decimal comma.
const NUMBER_PATTERN = /^-?((\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?|\.\d+)$/;

/** Parses a number as typed in the US, such as "$85,000" or "4,312.6". Returns null otherwise. */
export function parseNumber(text: string): number | null {
  const compactText = text.replace(/[\s$]/g, '').replace(/^[−–]/, '-');
  return NUMBER_PATTERN.test(compactText) ? Number(compactText.replaceAll(',', '')) : null;
}
