import { once } from 'node:events';
import { createServer, request as forwardRequest } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer as readBuffer } from 'node:stream/consumers';

export interface ProxiedRequest {
  method: string;
  path: string;
  body: string;
}

export interface ProxiedResponse {
  status: number;
  contentType: string;
  body: string;
}

/** Returns the response for the device, or null to close the connection without one. */
type Interceptor = (
  request: ProxiedRequest,
  forward: () => Promise<ProxiedResponse>,
) => Promise<ProxiedResponse | null>;

/** The network between one device and the test server, with faults that a test sets. */
export class TestProxy {
  readonly requests: ProxiedRequest[] = [];
  interceptor: Interceptor | null = null;

  private readonly server = createServer(async (incoming, outgoing) => {
    const { method = 'GET', url: path = '/', headers } = incoming;
    try {
      const request = { method, path, body: `${await readBuffer(incoming)}` };
      this.requests.push(request);
      const forward = async () => {
        const options = { method, headers, agent: false };
        const [response] = await once(
          forwardRequest(this.targetUrl + path, options).end(request.body),
          'response',
        );
        return {
          status: response.statusCode,
          contentType: response.headers['content-type'] ?? 'text/plain',
          body: `${await readBuffer(response)}`,
        };
      };
      const response = await (this.interceptor?.(request, forward) ??
        forward());
      if (response) {
        outgoing
          .writeHead(response.status, { 'Content-Type': response.contentType })
          .end(response.body);
      } else {
        outgoing.destroy();
      }
    } catch {
      outgoing.destroy();
    }
  });

  constructor(private readonly targetUrl: string) {}

  /** Returns the proxy's URL. */
  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  stop() {
    this.server.close();
    this.server.closeAllConnections();
  }

  /** The server applies every push, and the device never learns of it. */
  dropPushResponses() {
    this.interceptor = async (request, forward) => {
      const response = await forward();
      return request.method === 'POST' ? null : response;
    };
  }

  /** Resolves once the server has answered the next request, with the function that delivers the answer. */
  holdNextResponse() {
    return new Promise<() => void>(resolveHeld => {
      this.interceptor = async (_request, forward) => {
        this.interceptor = null;
        const response = await forward();
        await new Promise<void>(resolve => resolveHeld(resolve));
        return response;
      };
    });
  }
}
