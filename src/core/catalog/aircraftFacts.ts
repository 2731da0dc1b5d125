import {
  aircraftTypeLabels,
  airworthinessLabels,
  certificationLabels,
  engineTypeLabels,
  formatModelYears,
  ownerTypeLabels,
  statusDescriptions,
} from '../aircraft/format';
import type { AircraftDetail, FigureSource, RegistrationDetail } from '../api/generated';
import { formatDate, formatNumber, joinFacts } from '../format';
import { formatFeetAndInches, formatQuantity, omitAbsentFacts, type Fact } from './facts';

const fuelLabels = { usable: 'Usable fuel', total: 'Total fuel', unspecified: 'Fuel capacity' };

const figureNames: Record<string, string> = {
  engine: 'engine',
  horsepower: 'power',
  thrustLb: 'thrust',
  grossWeightLb: 'maximum weight',
  fuelGal: 'fuel',
  cruiseKt: 'cruise',
  stallKt: 'stall',
  rangeNm: 'range',
  ceilingFt: 'ceiling',
  emptyWeightLb: 'empty weight',
  lengthFt: 'length',
  spanFt: 'span',
  heightFt: 'height',
  yearFrom: 'production years',
};

export function listEngineFacts(aircraft: AircraftDetail): Fact[] {
  const { engine, engineCount, engineType, registryEngine, registration } = aircraft;
  const isMultiEngine = engineCount !== null && engineCount > 1;
  const unitSuffix = isMultiEngine ? ' each' : '';
  // The rating belongs to the engine named above it: the certified one, or else the registry's.
  const rating = engine ? aircraft : registryEngine;
  const ratingFacts = [
    { label: 'Power', value: formatQuantity(rating?.horsepower, `hp${unitSuffix}`) },
    { label: 'Thrust', value: formatQuantity(rating?.thrustLb, `lb${unitSuffix}`) },
  ];
  const catalogFact = {
    label: aircraft.tcdsId ? 'Certified with' : 'Typical engine',
    value: engine,
    note: aircraft.engineCondition,
  };
  const registryFact = {
    label: registration ? 'On the registry' : 'Most registered',
    value: registryEngine?.name === engine ? null : registryEngine?.name,
  };
  return omitAbsentFacts([
    ...(engine ? [catalogFact, ...ratingFacts, registryFact] : [registryFact, ...ratingFacts]),
    {
      label: 'Type',
      value: joinFacts(
        engineType && engineTypeLabels[engineType],
        isMultiEngine && `${engineCount} engines`,
      ),
    },
  ]);
}

export function listWeightFacts(aircraft: AircraftDetail): Fact[] {
  return omitAbsentFacts([
    {
      label: 'Maximum takeoff',
      value: formatQuantity(aircraft.grossWeightLb, 'lb'),
      note: aircraft.grossWeightCondition,
    },
    {
      label: 'Typical empty',
      value: formatQuantity(aircraft.emptyWeightLb, 'lb'),
      note: aircraft.typicalCondition,
    },
    {
      label: fuelLabels[aircraft.fuelBasis ?? 'unspecified'],
      value: formatQuantity(aircraft.fuelGal, 'gal'),
      note: aircraft.fuelCondition,
    },
  ]);
}

export function listDimensionFacts({
  configuration,
  spanFt,
  lengthFt,
  heightFt,
}: AircraftDetail): Fact[] {
  return omitAbsentFacts([
    {
      label: configuration === 'helicopter' ? 'Rotor diameter' : 'Wingspan',
      value: formatFeetAndInches(spanFt),
    },
    { label: 'Length', value: formatFeetAndInches(lengthFt) },
    { label: 'Height', value: formatFeetAndInches(heightFt) },
  ]);
}

export function listModelFacts(aircraft: AircraftDetail): Fact[] {
  return omitAbsentFacts([
    {
      label: 'Category',
      value:
        aircraft.configuration === 'drone' ? 'Drone' : aircraftTypeLabels[aircraft.aircraftType],
    },
    { label: 'Certification', value: certificationLabels[aircraft.certification] },
    { label: 'Seats', value: aircraft.seatCount?.toString() },
    {
      label: aircraft.yearBasis === 'production' ? 'Produced' : 'US fleet built',
      value: formatModelYears(aircraft),
    },
    { label: 'Registered in the US', value: formatNumber(aircraft.registrationCount) },
  ]);
}

export function listRegistrationFacts(registration: RegistrationDetail): Fact[] {
  const { ownerType, airworthinessClass, expirationDate, cancellationDate, lastActionDate } =
    registration;
  return omitAbsentFacts([
    { label: 'Status', value: statusDescriptions[registration.status].label },
    { label: 'Expiration date', value: expirationDate && formatDate(expirationDate) },
    { label: 'Canceled', value: cancellationDate && formatDate(cancellationDate) },
    { label: 'Serial number', value: registration.serialNumber },
    { label: 'Year built', value: registration.year?.toString() },
    { label: 'Owner type', value: ownerType && ownerTypeLabels[ownerType] },
    {
      label: 'Certificate class',
      value: airworthinessClass && airworthinessLabels[airworthinessClass],
    },
    { label: 'Mode S code', value: registration.modeSCode },
    { label: 'Last FAA action', value: lastActionDate && formatDate(lastActionDate) },
  ]);
}

/** "Certified figures: engine, power, maximum weight". */
export function describeSourceFigures({ kind, figures }: FigureSource): string {
  const label =
    kind === 'typical' ? 'Typical published figures from a secondary source' : 'Certified figures';
  return `${label}: ${figures.flatMap((figure) => figureNames[figure] ?? []).join(', ')}`;
}
