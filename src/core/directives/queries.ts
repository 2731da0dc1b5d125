import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { DirectiveSearch } from './search';
import {
  getDirective,
  listDirectives,
  suggestDirectiveMakes,
  suggestDirectiveModels,
  type DirectiveDetail,
  type DirectivePage,
} from '../api/generated';

export function useDirectiveQuery(directiveId: string): UseQueryResult<DirectiveDetail> {
  return useQuery({
    queryKey: ['directives', 'detail', directiveId],
    queryFn: ({ signal }) => getDirective(directiveId, { signal }),
    meta: { isCachedOffline: true },
  });
}

export type DirectiveSearchQuery = UseInfiniteQueryResult<InfiniteData<DirectivePage>>;

export function useDirectiveSearchQuery(search: DirectiveSearch): DirectiveSearchQuery {
  return useInfiniteQuery({
    queryKey: ['directives', 'search', search],
    queryFn: ({ pageParam, signal }) =>
      listDirectives({ ...search, offset: pageParam }, { signal }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    meta: { isCachedOffline: true },
  });
}

export type SuggestionField = 'make' | 'model';

export function useSuggestionsQuery(
  field: SuggestionField,
  { kind, make, model }: DirectiveSearch,
): UseQueryResult<string[]> {
  return useQuery({
    queryKey: ['directives', 'suggestions', field, kind, make, model],
    queryFn: ({ signal }) =>
      field === 'make'
        ? suggestDirectiveMakes({ kind, q: make }, { signal })
        : suggestDirectiveModels({ kind, make, q: model }, { signal }),
    placeholderData: keepPreviousData,
  });
}
