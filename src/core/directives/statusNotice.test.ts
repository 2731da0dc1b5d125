import {
  buildDirectiveDetail,
  buildDirectiveSummary,
  buildSupersedureChain,
} from '@test/fixtures/directives';

import { getStatusNotice } from './statusNotice';

const newest = buildDirectiveSummary({ number: '2026-17-04', effectiveDate: '2026-10-01' });

function buildWithSuccessors(overrides, ...successors) {
  const supersedureChain = buildSupersedureChain(buildDirectiveSummary(overrides), ...successors);
  return buildDirectiveDetail({ ...overrides, supersedureChain });
}

test('a current directive without a successor has no notice', () => {
  expect(getStatusNotice(buildDirectiveDetail())).toBeNull();
});

test('a current directive gives the date on which its successor takes effect', () => {
  const notice = getStatusNotice(buildWithSuccessors({ supersededBy: '2026-17-04' }, newest));

  expect(notice.title).toBe('Replaced by 2026-17-04, effective Oct 1, 2026');
});

test('a superseded directive points past superseded successors', () => {
  const intermediate = buildDirectiveSummary({ number: '2015-01-01', status: 'superseded' });

  const notice = getStatusNotice(
    buildWithSuccessors({ status: 'superseded' }, intermediate, newest),
  );

  expect(notice.successor).toEqual(newest);
});
