import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useIsOnline } from '@/core/deviceState';
import { getFeedState, type FeedState } from '@/core/traffic/feedState';
import { filterTraffic, type FilteredTraffic, type TrafficFilter } from '@/core/traffic/filters';
import type { Position } from '@/core/traffic/geometry';
import { useTrafficQuery, type ReceivedTraffic } from '@/core/traffic/queries';
import { estimateServerTimeMs, type DeviceTime } from '@/core/traffic/serverClock';
import { estimateTargets, mergeResponse, type TargetHistories } from '@/core/traffic/tracking';

export type Traffic = FilteredTraffic & {
  feed: FeedState;
  /** Null if the latest poll succeeded. */
  error: Error | null;
  refetch: () => unknown;
  /** The latest response, which can be for an earlier center or range. */
  latestResponse: ReceivedTraffic | undefined;
};

type TrafficOptions = {
  center: Position;
  filter: TrafficFilter;
  time: DeviceTime;
  isEnabled: boolean;
};

type TrackingState = { latestResponse?: ReceivedTraffic; histories: TargetHistories };

function useTracking(response: ReceivedTraffic | undefined): TrackingState {
  const [state, setState] = useState<TrackingState>({ histories: new Map() });
  if (response && response !== state.latestResponse) {
    setState({ latestResponse: response, histories: mergeResponse(state.histories, response) });
  }
  return state;
}

/** `query.error` itself is cleared at the start of each poll of a query that has no data. */
function useLatestError(query: UseQueryResult): Error | null {
  const [error, setError] = useState(query.error);
  if (query.error && query.error !== error) setError(query.error);
  return query.errorUpdatedAt > query.dataUpdatedAt ? error : null;
}

/** Polls the server and returns the traffic around `center` as of `time`. */
export function useTraffic({ center, filter, time, isEnabled }: TrafficOptions): Traffic {
  const isOnline = useIsOnline();
  const query = useTrafficQuery(center, filter.rangeNm, isEnabled);
  const error = useLatestError(query);
  const { latestResponse, histories } = useTracking(query.data);

  const serverTimeMs = latestResponse ? estimateServerTimeMs(latestResponse, time) : time.wallMs;
  const estimates = latestResponse
    ? estimateTargets(histories, {
        center,
        serverTimeMs,
        staleAfterSeconds: latestResponse.staleAfterSeconds,
      })
    : [];
  const hasRequestFailed = error !== null;
  const feed = getFeedState({ response: query.data, serverTimeMs, isOnline, hasRequestFailed });
  return {
    ...filterTraffic(estimates, filter),
    feed,
    error,
    refetch: query.refetch,
    latestResponse,
  };
}
