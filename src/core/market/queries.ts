import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { MarketSubject } from './subject';
import { getListingMarketValue, getMarketValue, type MarketValue } from '../api/generated';
import { LISTINGS_KEY } from '../listings/queries';

/** With `listingId`, that listing's own aircraft is not a comparable. */
export function useMarketValueQuery(
  { make, model, year }: MarketSubject,
  listingId?: string,
): UseQueryResult<MarketValue> {
  return useQuery({
    // The offline cache distinguishes lookups by the strings in their keys.
    queryKey: [LISTINGS_KEY, 'marketValue', make, model, String(year), listingId],
    queryFn: ({ signal }) =>
      listingId
        ? getListingMarketValue(listingId, { signal })
        : getMarketValue({ make, model, year }, { signal }),
    meta: { isCachedOffline: !listingId },
  });
}
