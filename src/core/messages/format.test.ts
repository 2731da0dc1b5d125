import dayjs from 'dayjs';

import { formatBadgeCount, formatInboxTime } from './format';

test.each([
  ['2027-01-09T08:00:00Z', '12:00 AM'],
  ['2027-01-09T07:59:00Z', 'Yesterday'],
  ['2027-01-08T07:59:00Z', 'Jan 7'],
  ['2027-01-01T07:59:00Z', 'Dec 31, 2026'],
])('in US Pacific time on January 9, 2027, %s is shown as %s', (isoTime, expected) => {
  expect(formatInboxTime(isoTime, dayjs('2027-01-09T20:00:00Z'))).toBe(expected);
});

test.each([
  [99, '99'],
  [100, '99+'],
])('a badge shows %i as %s', (count, expected) => {
  expect(formatBadgeCount(count)).toBe(expected);
});
