import { buildAircraftDirective, buildAircraftDirectives } from '@test/fixtures/research';

import { buildListEntries, emptyFilter } from './sections';

function listLabels(directives, product, filter = {}) {
  return buildListEntries(directives, product, { ...emptyFilter, ...filter }).map((entry) =>
    entry.type === 'header' ? `${entry.title} ${entry.count}` : entry.directive.number,
  );
}

test('directives outside the serial range have their own section', () => {
  expect(listLabels(buildAircraftDirectives(), 'airframe')).toEqual([
    'Check for this aircraft 1',
    '2011-10-09',
    'Serial appears outside the range 1',
    '77-02-09',
  ]);
});

test('directives of the engine series follow those of the exact engine', () => {
  const items = [
    buildAircraftDirective({ number: '99-01-01', product: 'engine' }),
    buildAircraftDirective({ number: '63-14-03', product: 'engine', matchBasis: 'series' }),
  ];

  expect(listLabels(buildAircraftDirectives({ items }), 'engine')).toEqual([
    'Check for this engine 1',
    '99-01-01',
    'Also check: same engine series 1',
    '63-14-03',
  ]);
});

test.each([
  { text: ' RAILS seat' },
  { text: 'AD 2011–10–09' },
  { text: '20111009' },
  { isRecurringOnly: true },
])('the filter %j selects the seat rail directive', (filter) => {
  expect(listLabels(buildAircraftDirectives(), 'airframe', filter)).toEqual([
    'Check for this aircraft 1',
    '2011-10-09',
  ]);
});
