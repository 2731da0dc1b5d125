import type { DirectivePage, ListDirectivesParams } from '../api/generated';
import { formatCount } from '../format';

export type DirectiveSearch = Required<Omit<ListDirectivesParams, 'offset' | 'limit'>>;

/** The server's limit for `make`, `model` and `q`. */
export const MAX_SEARCH_TEXT_LENGTH = 100;

export const freeTierFilters = { kind: 'aircraft', status: 'current' } as const;
export const emptySearch: DirectiveSearch = { ...freeTierFilters, make: '', model: '', q: '' };

export function trimSearch(search: DirectiveSearch): DirectiveSearch {
  return { ...search, make: search.make.trim(), model: search.model.trim(), q: search.q.trim() };
}

export function hasSearchText({ make, model, q }: DirectiveSearch): boolean {
  return [make, model, q].some((text) => text.trim() !== '');
}

/** Matches that are not in the list, and the change to the search that shows them. */
export type OmittedResults = { label: string; changes: Partial<DirectiveSearch> };

export function listOmittedResults(page: DirectivePage): OmittedResults[] {
  const groups: { count: number; noun: string; changes: OmittedResults['changes'] }[] = [
    { count: page.lockedCount, noun: 'locked directive', changes: {} },
    ...page.otherKinds.map(({ kind, count }) => ({
      count,
      noun: `${kind} directive`,
      changes: { kind },
    })),
    {
      count: page.historicalCount,
      noun: 'historical directive',
      changes: { status: 'historical' },
    },
  ];
  return groups
    .filter(({ count }) => count > 0)
    .map(({ count, noun, changes }) => ({ label: formatCount(count, noun), changes }));
}
