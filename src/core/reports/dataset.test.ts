import { canCheckReport } from './dataset';

test.each([
  ['current', { state: 'outdated', sourceDate: '2026-08-30' }, true],
  ['current', { state: 'outdated', sourceDate: '2026-08-29' }, false],
  ['current', { state: 'sample', sourceDate: '2027-01-08' }, false],
  ['current', { state: 'not_loaded', sourceDate: null }, false],
  ['sample', { state: 'sample', sourceDate: '2026-08-30' }, true],
])(
  'a report of %s data of 2026-08-30 can be checked against %j: %s',
  (state, current, expected) => {
    const report = { dataset: { state, sourceDate: '2026-08-30' } };

    expect(canCheckReport(report, current)).toBe(expected);
  },
);
