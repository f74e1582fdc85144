import type { Unsubscribe } from '../services';
import { zVersionMessage } from './generated/zod.gen';

const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 60_000;

/** Holds a WebSocket to `socketUrl` until the result is called. */
export function watchModelVersion(
  socketUrl: string,
  listener: (modelVersion: string) => void
): Unsubscribe {
  let backoffMs = INITIAL_BACKOFF_MS;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let socket = openSocket();

  function openSocket(): WebSocket {
    const newSocket = new WebSocket(socketUrl);
    newSocket.onmessage = event => handleMessage(String(event.data));
    newSocket.onclose = scheduleReconnect;
    return newSocket;
  }

  // A message resets the backoff and an open event does not: a server at its
  // socket limit can accept a connection and close it at once.
  function handleMessage(message: string): void {
    const modelVersion = parseModelVersion(message);
    if (modelVersion !== null) {
      backoffMs = INITIAL_BACKOFF_MS;
      listener(modelVersion);
    }
  }

  // The jitter spreads out the reconnections that follow a server restart.
  function scheduleReconnect(): void {
    const delayMs = backoffMs * (0.5 + Math.random() / 2);
    backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
    reconnectTimer = setTimeout(() => {
      socket = openSocket();
    }, delayMs);
  }

  return () => {
    clearTimeout(reconnectTimer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}

function parseModelVersion(message: string): string | null {
  try {
    return zVersionMessage.parse(JSON.parse(message)).modelVersion;
  } catch {
    return null;
  }
}
