// Metro inlines the `require` of a named import, so the keyboard, which never
// connects, does not evaluate socket.io.
import { io } from 'socket.io-client';

const RECONNECT_DELAY_MS = 15_000;

/** Calls `onChange` whenever the server can have something to pull. Returns the disconnect function. */
export function connectChangeSocket(
  baseUrl: string,
  sessionToken: string,
  onChange: () => void,
): () => void {
  // socket.io reads the path of a URL as a namespace, so a path prefix goes in `path`.
  const origin = baseUrl.split('/').slice(0, 3).join('/');
  const pathPrefix = baseUrl.slice(origin.length).replace(/\/$/, '');
  const socket = io(origin, {
    path: `${pathPrefix}/socket.io`,
    transports: ['websocket'],
    auth: { token: sessionToken },
    forceNew: true,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  // socket.io does not reconnect after the server refused or closed the socket. The
  // pull finds out whether the session has ended; if not, the cause was an outage.
  function handleConnectionLoss(): void {
    if (!socket.active) {
      onChange();
      retryTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
    }
  }
  socket.on('connect', onChange);
  socket.on('templates_changed', onChange);
  socket.on('connect_error', handleConnectionLoss);
  socket.on('disconnect', handleConnectionLoss);
  return () => {
    clearTimeout(retryTimer);
    socket.off('disconnect', handleConnectionLoss);
    socket.disconnect();
  };
}
