import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  getPerformanceData,
  getTypeData,
  type PerformanceData,
  type TypeData,
} from '../api/generated';

export function useTypeDataQuery(aircraftId: string): UseQueryResult<TypeData> {
  return useQuery({
    queryKey: ['typeData', aircraftId],
    queryFn: ({ signal }) => getTypeData(aircraftId, { signal }),
    meta: { isCachedOffline: true },
  });
}

export function usePerformanceQuery(aircraftId: string): UseQueryResult<PerformanceData> {
  return useQuery({
    queryKey: ['performance', aircraftId],
    queryFn: ({ signal }) => getPerformanceData(aircraftId, { signal }),
    meta: { isCachedOffline: true },
  });
}
