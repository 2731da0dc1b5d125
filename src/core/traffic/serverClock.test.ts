import { formatServerTime, SERVER_TIME_MS } from '@test/fixtures/traffic';

import { estimateServerTimeMs } from './serverClock';

const reference = { serverTime: formatServerTime(0), receivedAt: { monotonicMs: 0, wallMs: 0 } };

test.each([
  ['both clocks run', { monotonicMs: 3_000, wallMs: 3_000 }, 3_000],
  ['the wall clock is set back', { monotonicMs: 3_000, wallMs: -300_000 }, 3_000],
  ['the phone sleeps', { monotonicMs: 3_000, wallMs: 600_000 }, 600_000],
])('the server time advances when %s', (_description, now, expectedElapsedMs) => {
  expect(estimateServerTimeMs(reference, now)).toBe(SERVER_TIME_MS + expectedElapsedMs);
});
