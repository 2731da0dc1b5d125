import { buildRegistrationSummary, buildRegistryDataset } from '@test/fixtures/aircraft';

import { describeRegistryCheck } from './registryCheck';

test.each([
  ['Matches the FAA registry', false, {}],
  ['Matches the sample registry', false, { dataset: buildRegistryDataset({ state: 'sample' }) }],
  ['Differs from the FAA registry', true, { mismatchedFields: ['year'] }],
  ['Not found in the FAA registry', true, { registration: null }],
  [
    'Registration status: Deregistered',
    true,
    { registration: buildRegistrationSummary({ status: 'deregistered' }) },
  ],
])('%s', (title, isWarning, overrides) => {
  const check = {
    registration: buildRegistrationSummary(),
    mismatchedFields: [],
    dataset: buildRegistryDataset(),
    ...overrides,
  };

  expect(describeRegistryCheck('N12345', check)).toMatchObject({ title, isWarning });
});
