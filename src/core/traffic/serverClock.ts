/** One instant on both of the device's clocks. */
export type DeviceTime = { monotonicMs: number; wallMs: number };

export type ClockReference = { serverTime: string; receivedAt: DeviceTime };

export function getDeviceTime(): DeviceTime {
  return { monotonicMs: performance.now(), wallMs: Date.now() };
}

/**
 * Adds the time since a response to its server time, so the device's time of day has no effect.
 * The larger interval is used: the monotonic clock stops while the phone sleeps, and the wall
 * clock can be set back.
 */
export function estimateServerTimeMs(
  { serverTime, receivedAt }: ClockReference,
  now: DeviceTime,
): number {
  const elapsedMs = Math.max(
    now.monotonicMs - receivedAt.monotonicMs,
    now.wallMs - receivedAt.wallMs,
  );
  return Date.parse(serverTime) + elapsedMs;
}
