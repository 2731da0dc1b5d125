import type { TrafficResponse } from '@/core/api/generated';

import { MAX_POSITION_AGE_MS } from './tracking';

export type FeedState = {
  status: TrafficResponse['feedStatus'] | 'loading' | 'offline';
  /** Null without current data, in which case an empty scope does not mean an empty sky. */
  ageSeconds: number | null;
};

type FeedStateInputs = {
  /** The latest response for the current center and range. */
  response: TrafficResponse | undefined;
  serverTimeMs: number;
  isOnline: boolean;
  hasRequestFailed: boolean;
};

function getAgeSeconds({ response, serverTimeMs }: FeedStateInputs): number | null {
  if (!response?.updatedAt) return null;
  const ageMs = Math.max(serverTimeMs - Date.parse(response.updatedAt), 0);
  return ageMs < MAX_POSITION_AGE_MS ? Math.floor(ageMs / 1000) : null;
}

function getStatus(inputs: FeedStateInputs, ageSeconds: number | null): FeedState['status'] {
  const { response, isOnline, hasRequestFailed } = inputs;
  if (!isOnline) return 'offline';
  if (!response || ageSeconds === null) {
    return hasRequestFailed || response?.feedStatus === 'unavailable' ? 'unavailable' : 'loading';
  }
  if (hasRequestFailed || ageSeconds >= response.staleAfterSeconds) return 'delayed';
  return response.feedStatus;
}

export function getFeedState(inputs: FeedStateInputs): FeedState {
  const ageSeconds = getAgeSeconds(inputs);
  return { status: getStatus(inputs, ageSeconds), ageSeconds };
}
