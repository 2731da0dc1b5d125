import { buildDraftValues, buildListingDetail } from '@test/fixtures/listings';

import { convertToDraftValues, listingFormSchema } from './form';

const nextYear = new Date().getFullYear() + 1;

test.each([
  ['priceUsd', '$85,000', 85_000],
  ['priceUsd', '1', 1],
  ['priceUsd', '100,000,000.00', 100_000_000],
  ['totalTimeHr', ' 4,312.6 ', 4312.6],
  ['totalTimeHr', '0', 0],
  ['engineTimeHr', '0', 0],
  ['engineTimeHr', ' ', null],
  ['year', '1903', 1903],
  ['year', String(nextYear), nextYear],
  ['tailNumber', ' n-172 ab', 'N172AB'],
  ['tailNumber', '', null],
  ['make', ' Cessna ', 'Cessna'],
])('%s typed as %j gives %j', (name, text, expected) => {
  expect(listingFormSchema.parse(buildDraftValues({ [name]: text }))[name]).toBe(expected);
});

test.each([
  ['priceUsd', '', /\$1 to \$100,000,000/],
  ['priceUsd', '0', /\$1 to/],
  ['priceUsd', '100,000,001', /\$100,000,000/],
  ['priceUsd', '85.5', /whole dollars/],
  ['totalTimeHr', '4,31', /hours/],
  ['engineTimeHr', '-1', /hours from 0/],
  ['engineTimeHr', 'low', /hours/],
  ['year', '1902', /from 1903/],
  ['year', String(nextYear + 1), new RegExp(`to ${nextYear}`)],
  ['tailNumber', 'G-ABCD', /US tail number/],
  ['model', ' ', /Enter the model/],
  ['photos', [], /^Add at least one photo$/],
])('%s typed as %j is refused at that field', (name, value, expectedMessage) => {
  const { error } = listingFormSchema.safeParse(buildDraftValues({ [name]: value }));

  expect(error.issues).toMatchObject([
    { path: [name], message: expect.stringMatching(expectedMessage) },
  ]);
});

test.each([
  [19, false],
  [20, true],
  [5000, true],
  [5001, false],
])('a description of %i code points is valid: %s', (length, expected) => {
  const values = buildDraftValues({ description: '🛩'.repeat(length) });

  expect(listingFormSchema.safeParse(values).success).toBe(expected);
});

test('an unchanged form gives back the listing’s values', () => {
  const listing = buildListingDetail();

  expect(listing).toMatchObject(listingFormSchema.parse(convertToDraftValues(listing)));
});
