// Metro inlines the `require` of a named import, so the keyboard, which never
// connects, does not evaluate socket.io.
import { io } from 'socket.io-client';

const REFUSAL_RETRY_DELAY_MS = 15_000;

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
  socket.on('connect', onChange);
  socket.on('templates_changed', onChange);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  socket.on('connect_error', () => {
    // socket.io does not retry a connection that the server refused. A pull finds
    // out whether the session has ended; if it has not, the refusal was an outage.
    if (!socket.active) {
      onChange();
      retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
    }
  });
  return () => {
    clearTimeout(retryTimer);
    socket.disconnect();
  };
}
