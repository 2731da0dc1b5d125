import { formatDecimal } from '../format';

export type Fact = { label: string; value: string; note?: string | null };

export type OptionalFact = Omit<Fact, 'value'> & { value: string | null | undefined };

export function omitAbsentFacts(facts: OptionalFact[]): Fact[] {
  return facts.filter((fact): fact is Fact => Boolean(fact.value));
}

/** "2,300 lb" or "48.5 gal", with the decimals that the source gives. */
export function formatQuantity(value: number | null | undefined, unit: string): string | null {
  return typeof value === 'number' ? `${formatDecimal(value)} ${unit}` : null;
}

const INCHES_PER_FOOT = 12;

/** "35′ 10″". */
export function formatFeetAndInches(lengthFt: number | null): string | null {
  if (lengthFt === null) return null;
  const lengthIn = Math.round(lengthFt * INCHES_PER_FOOT);
  return `${Math.floor(lengthIn / INCHES_PER_FOOT)}′ ${lengthIn % INCHES_PER_FOOT}″`;
}
