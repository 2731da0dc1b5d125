import { buildTrafficResponse, SERVER_TIME_MS } from '@test/fixtures/traffic';

import { getFeedState } from './feedState';

const buildEmptyResponse = (feedStatus) =>
  buildTrafficResponse([], { feedStatus, updatedAt: null });

test.each([
  ['a current response', {}, 'live', 2],
  ['no response yet', { response: undefined }, 'loading', null],
  ['an area in the server’s queue', { response: buildEmptyResponse('delayed') }, 'loading', null],
  ['a failed feed', { response: buildEmptyResponse('unavailable') }, 'unavailable', null],
  ['a failed poll', { hasRequestFailed: true }, 'delayed', 2],
  ['a stale response', { seconds: 15 }, 'delayed', 15],
  ['60 s of failed polls', { hasRequestFailed: true, seconds: 60 }, 'unavailable', null],
  ['no connection', { isOnline: false }, 'offline', 2],
])('the state after %s', (_description, { seconds = 2, ...inputs }, status, ageSeconds) => {
  const state = getFeedState({
    response: buildTrafficResponse([]),
    serverTimeMs: SERVER_TIME_MS + seconds * 1000,
    isOnline: true,
    hasRequestFailed: false,
    ...inputs,
  });

  expect(state).toEqual({ status, ageSeconds });
});
