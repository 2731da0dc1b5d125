import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { lookUpDirectives, type DirectiveLookup } from '../api/generated';

export function useDirectiveLookupQuery(ids: string[]): UseQueryResult<DirectiveLookup> {
  return useQuery({
    queryKey: ['directiveLookup', ids],
    queryFn: ({ signal }) => lookUpDirectives({ ids }, { signal }),
  });
}
