import { buildAircraftDirectives } from '@test/fixtures/research';

import {
  describeComponent,
  describeLockedProducts,
  getSegmentLabel,
  listAirframeWarnings,
} from './messages';

test.each([
  [23, 9, '23 engine and 9 appliance directives are locked'],
  [1, 0, '1 engine directive is locked'],
  [0, 0, 'Engine, propeller and appliance research is locked'],
])('%i engine and %i appliance directives give "%s"', (engineCount, applianceCount, expected) => {
  const directives = buildAircraftDirectives({
    isPaid: false,
    engine: { directiveCount: engineCount },
    appliance: { directiveCount: applianceCount },
  });

  expect(describeLockedProducts(directives)).toBe(expected);
});

test.each(['no_match', 'not_loaded', 'not_identified'])('state %s has no count', (state) => {
  expect(getSegmentLabel(buildAircraftDirectives({ engine: { state } }), 'engine')).toBe('Engine');
});

test('a twin shows its engine count', () => {
  const directives = buildAircraftDirectives({ aircraft: { engineCount: 2 } });

  expect(describeComponent(directives, 'engine').title).toBe('2 × Lycoming O-320 series');
});

test('an approximate match names the models whose directives are shown', () => {
  const closestModels = ['PA-28-140', 'PA-28-150', 'PA-28-160', 'PA-28-180', 'PA-28-235'];

  const [warning] = listAirframeWarnings(buildAircraftDirectives({ airframe: { closestModels } }));

  expect(warning.message).toContain('PA-28-140, PA-28-150, PA-28-160 and 2 other variants');
});
