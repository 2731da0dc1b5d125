import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { listingLimits } from './limits';
import { useSession } from '../accounts/hooks';
import {
  getListing,
  getListingFacets,
  listListings,
  listListingSummaries,
  listOwnListings,
  type ListingDetail,
  type ListingFacets,
  type ListingPage,
  type ListingSummary,
  type ListListingsParams,
} from '../api/generated';
import { listUniqueItems } from '../api/pages';

/** The first element of the key of every query that a change to a listing can affect. */
export const LISTINGS_KEY = 'listings';

type ListingResults = { listings: ListingSummary[]; totalCount: number };

function mergePages(data: InfiniteData<ListingPage>): ListingResults {
  return { listings: listUniqueItems(data), totalCount: data.pages.at(-1)?.totalCount ?? 0 };
}

export function useListingsQuery(
  params: ListListingsParams,
): UseInfiniteQueryResult<ListingResults> {
  return useInfiniteQuery({
    queryKey: [LISTINGS_KEY, 'pages', params],
    queryFn: ({ pageParam, signal }) => listListings({ ...params, cursor: pageParam }, { signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
  });
}

export function useListingFacetsQuery(): UseQueryResult<ListingFacets> {
  return useQuery({
    queryKey: [LISTINGS_KEY, 'facets'],
    queryFn: ({ signal }) => getListingFacets({ signal }),
  });
}

export function useListingQuery(listingId: string): UseQueryResult<ListingDetail> {
  return useQuery({
    queryKey: [LISTINGS_KEY, 'detail', listingId],
    queryFn: ({ signal }) => getListing(listingId, { signal }),
    staleTime: 0,
  });
}

export function useOwnListingsQuery(): UseQueryResult<ListingSummary[]> {
  return useQuery({
    queryKey: [LISTINGS_KEY, 'own'],
    queryFn: ({ signal }) => listOwnListings({ signal }),
    enabled: useSession().isSignedIn,
    staleTime: 0,
  });
}

/** Omits the listings that were deleted, unpublished or hidden. */
export function useListingSummariesQuery(
  listingIds: string[],
  isEnabled: boolean,
): UseQueryResult<ListingSummary[]> {
  return useQuery({
    queryKey: [LISTINGS_KEY, 'summaries', listingIds],
    queryFn: async ({ signal }) => {
      const summaries = [];
      for (let start = 0; start < listingIds.length; start += listingLimits.maxSummaryCount) {
        const ids = listingIds.slice(start, start + listingLimits.maxSummaryCount);
        summaries.push(...(await listListingSummaries({ ids }, { signal })));
      }
      return summaries;
    },
    enabled: isEnabled,
    staleTime: 0,
    // The result is written to the device, where an old one would replace newer data.
    gcTime: 0,
  });
}

/** Runs a write and then refreshes every listing query. A failed write may be partly applied. */
export function useListingMutation<Result, Variables = void>(
  sendChange: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendChange,
    // Not awaited: offline, a refetch waits for the connection to return.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: [LISTINGS_KEY] }),
  });
}
