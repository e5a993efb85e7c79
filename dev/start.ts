/** `npm run dev`: starts the API, Metro and the preview on loopback. */
import { spawnSync } from 'node:child_process';
import concurrently from 'concurrently';
import { probePort, startApiServer } from './apiServer';
import testLogins from './testLogins.json';

const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 5173;

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

async function checkPrerequisites(): Promise<void> {
  const { error, status } = spawnSync('uv', [
    'sync',
    '--project=server',
    '--check',
    '--inexact',
  ]);
  if (error) {
    exitWithMessage('uv is not installed. See https://docs.astral.sh/uv/.');
  }
  if (status !== 0) {
    exitWithMessage(
      'The server’s packages are missing. Run: uv sync --project server',
    );
  }
  for (const port of [API_PORT, METRO_PORT, PREVIEW_PORT]) {
    await probePort(port).catch(() =>
      exitWithMessage(`Port ${port} is in use. Stop the program that has it.`),
    );
  }
}

function printAddresses(apiUrl: string): void {
  console.log(`
  Preview  http://127.0.0.1:${PREVIEW_PORT}
  API      ${apiUrl}
  Metro    http://127.0.0.1:${METRO_PORT}

  Test logins (their sign-in mails appear in the preview):
${testLogins.map(({ email }) => `    ${email}`).join('\n')}

  Press Ctrl-C to stop.
`);
}

async function main(): Promise<void> {
  await checkPrerequisites();
  // The server has already printed why it could not start.
  const api = await startApiServer(API_PORT, { isIsolated: false }).catch(() =>
    process.exit(1),
  );
  const { commands, result } = concurrently(
    [
      {
        name: 'preview',
        command: `vite dev/preview --port ${PREVIEW_PORT} --logLevel warn`,
        env: { API_URL: api.url },
      },
      {
        name: 'metro',
        command: `react-native start --host 127.0.0.1 --port ${METRO_PORT} --no-interactive`,
      },
    ],
    { killOthersOn: ['success', 'failure'] },
  );
  void api.exited.then(() => commands.forEach(command => command.kill()));
  printAddresses(api.url);

  await result.catch(() => {
    process.exitCode = 1;
  });
  await api.stop();
}

void main();
