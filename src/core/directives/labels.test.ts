import { buildDirectiveSummary } from '@test/fixtures/directives';

import { describeStatus } from './labels';

test.each([
  ['Current', { supersededBy: '2026-01-01' }],
  ['Superseded by 2026-01-01', { status: 'superseded', supersededBy: '2026-01-01' }],
  ['Published as final rule', { status: 'superseded', supersededBy: '2011-10-09' }],
  ['Historical', { status: 'superseded' }],
  ['Rescinded', { status: 'rescinded' }],
  ['Rescission notice', { status: 'rescinded', isRescissionNotice: true }],
])('the status reads %p for %j', (expected, overrides) => {
  expect(describeStatus(buildDirectiveSummary(overrides))).toBe(expected);
});
