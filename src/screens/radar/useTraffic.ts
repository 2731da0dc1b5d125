import { useState } from 'react';

import type { Query } from '@/components/QueryState';
import { useIsOnline } from '@/core/deviceState';
import { getFeedState, type FeedState } from '@/core/traffic/feedState';
import { filterTraffic, type FilteredTraffic, type TrafficFilter } from '@/core/traffic/filters';
import type { Position } from '@/core/traffic/geometry';
import { useTrafficQuery, type ReceivedTraffic } from '@/core/traffic/queries';
import { estimateServerTimeMs, type DeviceTime } from '@/core/traffic/serverClock';
import { estimateTargets, mergeResponse, type TargetHistories } from '@/core/traffic/tracking';

export type Traffic = FilteredTraffic & {
  feed: FeedState;
  query: Query<unknown>;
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

/** Polls the server and returns the traffic around `center` as of `time`. */
export function useTraffic({ center, filter, time, isEnabled }: TrafficOptions): Traffic {
  const isOnline = useIsOnline();
  const query = useTrafficQuery(center, filter.rangeNm, isEnabled);
  const { latestResponse, histories } = useTracking(query.data);

  const serverTimeMs = latestResponse ? estimateServerTimeMs(latestResponse, time) : time.wallMs;
  const estimates = latestResponse
    ? estimateTargets(histories, {
        center,
        serverTimeMs,
        staleAfterSeconds: latestResponse.staleAfterSeconds,
      })
    : [];
  // `query.error` is cleared at the start of each poll of a query that has no data.
  const hasRequestFailed = query.errorUpdatedAt > query.dataUpdatedAt;
  const feed = getFeedState({ response: query.data, serverTimeMs, isOnline, hasRequestFailed });
  return { ...filterTraffic(estimates, filter), feed, query, latestResponse };
}
