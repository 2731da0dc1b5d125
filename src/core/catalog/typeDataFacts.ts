import type { FuelGrade, TypeData } from '../api/generated';
import { joinFacts } from '../format';
import { formatQuantity, omitAbsentFacts, type Fact } from './facts';

const weightLabels = {
  takeoff: 'Takeoff',
  landing: 'Landing',
  ramp: 'Ramp',
  zero_fuel: 'Zero fuel',
};

function describeCondition({
  condition,
  serials,
}: Pick<FuelGrade, 'condition' | 'serials'>): string {
  return joinFacts(condition, serials && `S/N ${serials}`);
}

export type EngineRatings = { engine: string; facts: Fact[] };

export function listEngineRatings({ engineLimits }: TypeData): EngineRatings[] {
  const engines = new Set(engineLimits.map(({ engine }) => engine));
  return [...engines].map((engine) => ({
    engine,
    facts: engineLimits
      .filter((limit) => limit.engine === engine)
      .map((limit) => ({
        label: limit.rating,
        value: joinFacts(
          formatQuantity(limit.horsepower, 'hp'),
          formatQuantity(limit.thrustLb, 'lb'),
          formatQuantity(limit.rpm, 'rpm'),
          formatQuantity(limit.manifoldPressureInHg, 'inHg'),
        ),
        note: describeCondition(limit),
      })),
  }));
}

export function listWeightLimitFacts({ weightLimits }: TypeData): Fact[] {
  return omitAbsentFacts(
    weightLimits.map((limit) => ({
      label: weightLabels[limit.kind],
      value: formatQuantity(limit.weightLb, 'lb'),
      note: describeCondition(limit),
    })),
  );
}

export function listFuelFacts({ fuelKind, fuelGrades, fuelCapacities }: TypeData): Fact[] {
  return [
    ...fuelGrades.map((grade) => ({
      label: fuelKind === 'avgas' ? 'Minimum grade' : 'Grade',
      value: grade.grade,
      note: describeCondition(grade),
    })),
    ...fuelCapacities.map((capacity) => ({
      label: 'Capacity',
      value: joinFacts(
        formatQuantity(capacity.usableGal, 'gal usable'),
        formatQuantity(capacity.totalGal, 'gal total'),
        formatQuantity(capacity.unspecifiedGal, 'gal'),
      ),
      note: describeCondition(capacity),
    })),
  ];
}
