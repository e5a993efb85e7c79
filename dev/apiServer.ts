import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';

export interface ApiServer {
  url: string;
  /** Resolves when the process has exited, for any reason. */
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

/** Binds `port` and releases it. Port 0 picks a free one. Rejects if `port` is in use. */
export async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Starts dev/server.py and resolves when it accepts requests. */
export async function startApiServer(
  port: number,
  { isIsolated }: { isIsolated: boolean },
): Promise<ApiServer> {
  const pythonArguments = ['-m', 'dev.server', `--port=${port}`];
  if (isIsolated) {
    pythonArguments.push('--isolated');
  }
  const child = spawn(
    'uv',
    ['run', '--no-sync', '--project=server', 'python', ...pythonArguments],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const exited = once(child, 'exit');

  await new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      if (line.startsWith('Listening on')) {
        resolve();
      }
    });
    exited.then(
      ([code]) => reject(new Error(`The API server exited with code ${code}.`)),
      reject,
    );
  });

  return {
    url: `http://127.0.0.1:${port}`,
    exited,
    async stop() {
      child.kill('SIGTERM');
      await exited;
    },
  };
}

/** The real server with the fakes, on a free port and a temporary database. */
export async function startTestServer(): Promise<ApiServer> {
  return startApiServer(await probePort(0), { isIsolated: true });
}
