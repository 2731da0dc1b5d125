import { buildReport } from '@test/fixtures/reports';

import { openRecord } from './compliance';
import {
  complianceFormSchema,
  detailsFormSchema,
  getComplianceFormValues,
  getDetailsFormValues,
  omitBlankFields,
} from './forms';

function parseCompliance(fields) {
  return complianceFormSchema.safeParse({
    ...getComplianceFormValues(openRecord),
    status: 'complied',
    ...fields,
  });
}

test('details are accepted as typed', () => {
  const values = {
    ...getDetailsFormValues(buildReport()),
    tailNumber: ' n-172 ab',
    totalTimeHr: '4,312.6 hrs',
  };

  expect(detailsFormSchema.parse(values)).toMatchObject({
    tailNumber: 'N172AB',
    totalTimeHr: 4312.6,
  });
});

test.each([
  [{ status: 'not_applicable', reason: ' ' }, 'reason'],
  [{ date: '1/1/2099' }, 'date'],
  [{ date: '2/30/2026' }, 'date'],
  [{ aircraftTimeHr: '-5' }, 'aircraftTimeHr'],
  [{ aircraftTimeHr: '4205', nextDueHr: '100' }, 'nextDueHr'],
  [{ date: '3/4/2026', nextDueDate: '3/4/2025' }, 'nextDueDate'],
])('%j is refused at %s', (fields, fieldName) => {
  expect(parseCompliance(fields).error.issues.map(({ path }) => path[0])).toEqual([fieldName]);
});

test('text in a hidden field does not block saving', () => {
  expect(parseCompliance({ recurrence: 'one_time', nextDueHr: 'soon' }).data.nextDueHr).toBeNull();
});

test('a record is unchanged by opening and submitting its form', () => {
  const record = {
    ...openRecord,
    status: 'complied',
    date: '2026-03-04',
    aircraftTimeHr: 4205.25,
    recurrence: 'recurring',
    nextDueHr: 4305.25,
    nextDueDate: '2027-03-31',
  };

  expect(complianceFormSchema.parse(getComplianceFormValues(record))).toEqual(record);
});

test('a bulk edit changes the status and the filled fields only', () => {
  expect(omitBlankFields({ ...openRecord, aircraftTimeHr: 0 })).toEqual({
    status: 'open',
    aircraftTimeHr: 0,
  });
});
