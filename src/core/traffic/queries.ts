import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  getTraffic,
  searchAirports,
  type AirportList,
  type TrafficResponse,
} from '@/core/api/generated';

import type { Position } from './geometry';
import { getDeviceTime, type ClockReference } from './serverClock';

const POLL_INTERVAL_MS = 5_000;
export const MIN_AIRPORT_QUERY_LENGTH = 2;
export const MAX_AIRPORT_QUERY_LENGTH = 100;
// The request has the position rounded to 0.05°, so the exact one never leaves the phone.
const POSITION_STEPS_PER_DEGREE = 20;
/** Covers the rounding, which moves the center by at most 2.2 NM. */
const RANGE_MARGIN_NM = 3;

export type ReceivedTraffic = TrafficResponse & ClockReference;

function roundCoordinate(degrees: number): number {
  return Math.round(degrees * POSITION_STEPS_PER_DEGREE) / POSITION_STEPS_PER_DEGREE;
}

/** Polls while `isEnabled`. TanStack Query skips a poll while the previous one is in flight. */
export function useTrafficQuery(
  center: Position,
  rangeNm: number,
  isEnabled: boolean,
): UseQueryResult<ReceivedTraffic> {
  const params = {
    lat: roundCoordinate(center.lat),
    lon: roundCoordinate(center.lon),
    nm: rangeNm + RANGE_MARGIN_NM,
  };
  return useQuery({
    queryKey: ['traffic', params],
    queryFn: async ({ signal }) => {
      const response = await getTraffic(params, { signal });
      return { ...response, receivedAt: getDeviceTime() };
    },
    enabled: isEnabled,
    refetchInterval: POLL_INTERVAL_MS,
    retry: false,
    staleTime: 0,
    gcTime: 0,
    structuralSharing: false,
  });
}

export function useAirportsQuery(text: string): UseQueryResult<AirportList> {
  return useQuery({
    queryKey: ['airports', text],
    queryFn: ({ signal }) => searchAirports({ q: text }, { signal }),
    enabled: text.length >= MIN_AIRPORT_QUERY_LENGTH,
    placeholderData: keepPreviousData,
  });
}
