import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  getAircraft,
  listPopularModels,
  searchAircraft,
  type AircraftDetail,
  type PopularModels,
  type SearchResults,
} from '../api/generated';

/** `aircraftId` is a tail number or a model id. */
export function useAircraftQuery(aircraftId: string): UseQueryResult<AircraftDetail> {
  return useQuery({
    queryKey: ['aircraft', aircraftId],
    queryFn: ({ signal }) => getAircraft(aircraftId, { signal }),
    meta: { isCachedOffline: true },
  });
}

/** `limit` applies to each group. */
export function useSearchQuery(queryText: string, limit: number): UseQueryResult<SearchResults> {
  return useQuery({
    queryKey: ['aircraftSearch', queryText, limit],
    queryFn: ({ signal }) => searchAircraft({ q: queryText, limit }, { signal }),
    placeholderData: keepPreviousData,
  });
}

export function usePopularModelsQuery(): UseQueryResult<PopularModels> {
  return useQuery({
    queryKey: ['popularModels'],
    queryFn: ({ signal }) => listPopularModels({ signal }),
    meta: { isCachedOffline: true },
  });
}
