import { buildAircraftDetail } from '@test/fixtures/aircraft';

import { listDimensionFacts, listEngineFacts, listWeightFacts } from './aircraftFacts';
import { formatFeetAndInches } from './facts';
import { calculatePayload } from './payload';

test.each([
  [35.83, '35′ 10″'],
  [26.99, '27′ 0″'],
])('%d ft is %s', (lengthFt, expected) => {
  expect(formatFeetAndInches(lengthFt)).toBe(expected);
});

test('an unknown figure has no row', () => {
  const facts = listDimensionFacts(buildAircraftDetail({ lengthFt: null, heightFt: null }));

  expect(facts.map(({ label }) => label)).toEqual(['Wingspan']);
});

test('a conditional weight carries its condition', () => {
  const facts = listWeightFacts(buildAircraftDetail({ grossWeightCondition: 'Normal category' }));

  expect(facts).toContainEqual({
    label: 'Maximum takeoff',
    value: '2,300 lb',
    note: 'Normal category',
  });
});

test('the power of a twin is labeled per engine', () => {
  const facts = listEngineFacts(buildAircraftDetail({ engineCount: 2, horsepower: 285 }));

  expect(facts).toContainEqual({ label: 'Power', value: '285 hp each' });
});

test('the registry engine’s power is not shown under the certified engine', () => {
  const registryEngine = { name: 'Lycoming O-360-A4M', horsepower: 180, thrustLb: null };

  const facts = listEngineFacts(buildAircraftDetail({ horsepower: null, registryEngine }));

  expect(facts.map(({ label }) => label)).not.toContain('Power');
});

test('an engine without a data sheet is not labeled as certified', () => {
  const [fact] = listEngineFacts(buildAircraftDetail({ tcdsId: null }));

  expect(fact.label).toBe('Typical engine');
});

test('payload is the maximum weight less empty weight and full fuel', () => {
  expect(calculatePayload(buildAircraftDetail())).toMatchObject({ fuelLb: 240, payloadLb: 630 });
});

test.each([{ emptyWeightLb: null }, { fuelGal: null }, { fuelGal: 145 }])(
  'there is no payload for %j',
  (overrides) => {
    expect(calculatePayload(buildAircraftDetail(overrides))).toBeNull();
  },
);
