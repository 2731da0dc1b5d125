import type {
  AircraftDetail,
  ModelSummary,
  RegistrationDetail,
  RegistrationSummary,
} from '../api/generated';
import { formatCount, formatNumber, joinFacts } from '../format';

type ModelName = Pick<ModelSummary, 'make' | 'model'>;
type Labels<Value extends string | null> = Record<NonNullable<Value>, string>;
export type RegistrationStatus = RegistrationSummary['status'];

type StatusDescription = {
  label: string;
  tone: 'success' | 'warning' | 'danger' | 'neutral';
  /** What the status means, where the label does not say it all. */
  explanation?: string;
};

export const statusDescriptions: Record<RegistrationStatus, StatusDescription> = {
  valid: { label: 'Valid', tone: 'success' },
  past_expiration: {
    label: 'May be expired',
    tone: 'warning',
    explanation:
      'The FAA listed this registration as valid, but its expiration date has passed. It may have been renewed since.',
  },
  expired: {
    label: 'Expired',
    tone: 'warning',
    explanation: 'This registration was not renewed by its expiration date.',
  },
  pending: {
    label: 'Pending',
    tone: 'warning',
    explanation: 'The FAA has received an application and has not completed the registration.',
  },
  sale_reported: {
    label: 'Sale reported',
    tone: 'warning',
    explanation: 'The last owner reported a sale, and the buyer has not registered the aircraft.',
  },
  unregistered: {
    label: 'Not registered',
    tone: 'neutral',
    explanation: 'The tail number is assigned or reserved, but the aircraft is not registered.',
  },
  revoked: {
    label: 'Revoked',
    tone: 'danger',
    explanation: 'The FAA revoked this registration or found it invalid.',
  },
  deregistered: {
    label: 'Deregistered',
    tone: 'neutral',
    explanation: 'This is the last aircraft that had this tail number. It is off the US registry.',
  },
  unknown: {
    label: 'Status unknown',
    tone: 'neutral',
    explanation: 'Check the status of this registration with the FAA.',
  },
};

export const ownerTypeLabels: Labels<RegistrationDetail['ownerType']> = {
  individual: 'Individual',
  partnership: 'Partnership',
  corporation: 'Corporation',
  co_owned: 'Co-owned',
  government: 'Government',
  llc: 'LLC',
  non_citizen_corporation: 'Non-citizen corporation',
  non_citizen_co_owned: 'Non-citizen co-owned',
  other: 'Other',
};

export const airworthinessLabels: Labels<RegistrationDetail['airworthinessClass']> = {
  standard: 'Standard',
  limited: 'Limited',
  restricted: 'Restricted',
  experimental: 'Experimental',
  provisional: 'Provisional',
  multiple: 'Multiple',
  primary: 'Primary',
  special_flight_permit: 'Special flight permit',
  light_sport: 'Light sport',
};

export const certificationLabels: Labels<ModelSummary['certification']> = {
  type_certificated: 'Type-certificated',
  light_sport: 'Light sport',
  amateur_built: 'Amateur-built',
  other: 'No type certificate on record',
};

export const aircraftTypeLabels: Labels<AircraftDetail['aircraftType']> = {
  glider: 'Glider',
  balloon: 'Balloon',
  airship: 'Airship',
  single_engine_airplane: 'Single-engine airplane',
  multi_engine_airplane: 'Multi-engine airplane',
  rotorcraft: 'Rotorcraft',
  weight_shift: 'Weight-shift control',
  powered_parachute: 'Powered parachute',
  gyroplane: 'Gyroplane',
  hybrid_lift: 'Hybrid lift',
  other: 'Other',
};

export const engineTypeLabels: Labels<AircraftDetail['engineType']> = {
  piston: 'Piston',
  turboprop: 'Turboprop',
  turboshaft: 'Turboshaft',
  turbojet: 'Turbojet',
  turbofan: 'Turbofan',
  ramjet: 'Ramjet',
  electric: 'Electric',
  rotary: 'Rotary',
};

/** "Cessna 172N", or "1978 Cessna 172N" with a `year`. */
export function formatAircraftName({ make, model }: ModelName, year?: number | null): string {
  return [year, make, model === make ? null : model].filter(Boolean).join(' ');
}

/** "Cessna 172N Skyhawk". */
export function formatModelTitle(model: ModelName & Pick<ModelSummary, 'marketingName'>): string {
  return [formatAircraftName(model), model.marketingName].filter(Boolean).join(' ');
}

export function formatModelYears({
  yearFrom,
  yearTo,
}: Pick<ModelSummary, 'yearFrom' | 'yearTo'>): string | null {
  if (yearFrom === null) return null;
  if (yearTo === null) return `Since ${yearFrom}`;
  return yearFrom === yearTo ? String(yearFrom) : `${yearFrom}–${yearTo}`;
}

/** Uses no-break spaces, so that a figure and its unit stay on one line. */
function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}

/** "1977–1980 · 160 hp · 4 seats". The fleet size replaces an unknown power. */
export function describeModel(model: ModelSummary): string {
  const { horsepower, seatCount, registrationCount } = model;
  return joinFacts(
    formatModelYears(model),
    horsepower !== null && preventLineBreaks(`${formatNumber(horsepower)} hp`),
    seatCount !== null && preventLineBreaks(formatCount(seatCount, 'seat')),
    horsepower === null && preventLineBreaks(`${formatNumber(registrationCount)} registered`),
  );
}
