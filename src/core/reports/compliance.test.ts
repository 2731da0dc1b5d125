import { buildCompliedReport } from '@test/fixtures/reports';

import {
  countItemStates,
  describeCompliance,
  formatHours,
  getItemState,
  needsTotalTime,
  normalizeRecord,
  openRecord,
} from './compliance';

const reference = { today: '2027-01-09', totalTimeHr: 4305 };

test.each([
  [{ nextDueHr: 4305.1 }, 'complied'],
  [{ nextDueHr: 4305 }, 'overdue'],
  [{ nextDueDate: '2027-01-09' }, 'complied'],
  [{ nextDueDate: '2027-01-08' }, 'overdue'],
  [{ nextDueHr: 5000, nextDueDate: '2027-01-08' }, 'overdue'],
  [{ nextDueHr: 4000, nextDueDate: '2028-01-01' }, 'overdue'],
  [{ status: 'open', nextDueHr: 4000 }, 'overdue'],
])('a record with %j is %s', (fields, expected) => {
  expect(getItemState({ ...openRecord, status: 'complied', ...fields }, reference)).toBe(expected);
});

test('an overdue item is counted once', () => {
  const report = buildCompliedReport({ nextDueHr: 4305 }, { totalTimeHr: 4312.6 });

  expect(countItemStates(report, reference.today)).toEqual({
    complied: 0,
    not_applicable: 0,
    open: 2,
    overdue: 1,
  });
});

test('a complied recurring item without a due time says so', () => {
  const record = { ...openRecord, status: 'complied', recurrence: 'recurring' };

  expect(describeCompliance(record, reference)).toBe('Next due not set');
});

test('due hours need a total time', () => {
  expect(needsTotalTime(buildCompliedReport({ nextDueHr: 4305 }))).toBe(true);
});

test.each([{ status: 'complied', recurrence: 'one_time' }, { status: 'not_applicable' }])(
  'a record with %j has no next due time',
  (fields) => {
    expect(normalizeRecord({ ...openRecord, nextDueHr: 4305, ...fields }).nextDueHr).toBeNull();
  },
);

test.each([
  [4305, '4,305.0 h'],
  [4312.65, '4,312.65 h'],
])('%d hours are shown as %s', (hours, expected) => {
  expect(formatHours(hours)).toBe(expected);
});
