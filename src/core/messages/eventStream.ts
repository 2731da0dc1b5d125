import type { ThreadMessage } from '../api/generated';

/** A WebSocket frame from the server. docs/messages.md describes each type. */
export type ThreadEvent =
  { type: 'ready' | 'heartbeat' | 'change' } | { type: 'message'; message: ThreadMessage };

const UNAUTHORIZED_CLOSE_CODE = 4401;
/** Above two heartbeat intervals. A change of network can leave a socket open but disconnected. */
const IDLE_TIMEOUT_MS = 60_000;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** The jitter spreads the clients' reconnections after a server restart. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (1 - Math.random() / 2);
}

type EventStreamOptions = {
  serverUrl: string;
  token: string;
  onEvent: (event: ThreadEvent) => void;
  /** Called if the server refuses `token`, which ends the stream. */
  onUnauthorized: () => void;
};

/** Keeps a WebSocket to the server open. Returns the function that closes it. */
export function openEventStream({
  serverUrl,
  token,
  onEvent,
  onUnauthorized,
}: EventStreamOptions): () => void {
  const url = `${serverUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/threads/events`;
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function scheduleReconnection(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      closeSocket();
      openSocket();
    }, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function openSocket(): void {
    socket = new WebSocket(url);
    scheduleReconnection(IDLE_TIMEOUT_MS);
    socket.onopen = () => socket.send(token);
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      scheduleReconnection(IDLE_TIMEOUT_MS);
      onEvent(JSON.parse(data));
    };
    socket.onclose = ({ code }) => {
      clearTimeout(timer);
      if (code === UNAUTHORIZED_CLOSE_CODE) onUnauthorized();
      else scheduleReconnection(getRetryDelayMs(failureCount++));
    };
  }

  openSocket();
  return closeSocket;
}
