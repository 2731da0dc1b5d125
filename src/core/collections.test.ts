import { deduplicateById, toggleElement } from './collections';

test('toggleElement appends an absent element', () => {
  expect(toggleElement(['low'], 'high')).toEqual(['low', 'high']);
});

test('toggleElement removes a present element', () => {
  expect(toggleElement(['low', 'high'], 'low')).toEqual(['high']);
});

test('deduplicateById keeps the last version of an item at its first index', () => {
  const items = [{ id: 1, version: 1 }, { id: 2 }, { id: 1, version: 2 }];

  expect(deduplicateById(items)).toEqual([{ id: 1, version: 2 }, { id: 2 }]);
});
