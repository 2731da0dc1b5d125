import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getDirective, type DirectiveDetail } from '../api/generated';

export function useDirectiveQuery(directiveId: string): UseQueryResult<DirectiveDetail> {
  return useQuery({
    queryKey: ['directives', 'detail', directiveId],
    queryFn: ({ signal }) => getDirective(directiveId, { signal }),
    meta: { isCachedOffline: true },
  });
}
