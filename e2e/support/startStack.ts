import { once } from 'node:events';
import { createServer } from 'node:net';
import { ProcessGroup } from '../../dev/stack/ProcessGroup';
import { EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT } from '../../dev/stack/expo';
import { runServerCommand, startBackend } from '../../dev/stack/startBackend';
import { waitForUrl } from '../../dev/stack/waitForUrl';

const HOST = '127.0.0.1';

async function findFreePort() {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts a backend on its own database, and resolves to the function that drops that database. */
async function startTemporaryBackend(processes) {
  const databaseUrl = new URL(process.env.DATABASE_URL || 'postgresql://localhost');
  databaseUrl.pathname = `kurso_e2e_${process.pid}`;
  const environment = { ...process.env, DATABASE_URL: databaseUrl.href };
  // A developer's own services must not receive the tests' traffic.
  for (const name of ['RATE_FEED_URLS', 'HISTORY_FEED_URLS', 'PUSH_GATEWAY_URL', 'BROKER_URL']) {
    delete environment[name];
  }

  const ports = { api: await findFreePort(), fakeServer: await findFreePort() };
  startBackend(processes, { host: HOST, ports, environment });
  process.env.KURSO_API_URL = `http://${HOST}:${ports.api}`;
  process.env.KURSO_FAKE_SERVER_URL = `http://${HOST}:${ports.fakeServer}`;
  return () => runServerCommand('drop-database', environment);
}

async function startBundler(processes) {
  const port = await findFreePort();
  processes.startProcess(
    process.execPath,
    [EXPO_CLI_PATH, 'start', 'dev', '--no-dev', `--port=${port}`],
    {
      env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, CI: '1' },
    },
  );
  process.env.KURSO_APP_URL = `http://localhost:${port}`;
}

/** Starts whatever `KURSO_API_URL` and `KURSO_APP_URL` do not already point to. */
export default async function startStack() {
  const processes = new ProcessGroup();
  const dropDatabase = process.env.KURSO_API_URL ? null : await startTemporaryBackend(processes);
  if (!process.env.KURSO_APP_URL) await startBundler(processes);

  async function stopStack() {
    await processes.stopAll();
    dropDatabase?.();
  }

  try {
    // The first request builds the bundle, which takes longer than a page load may.
    const html = await waitForUrl(process.env.KURSO_APP_URL);
    const bundle = await fetch(process.env.KURSO_APP_URL + /<script src="([^"]+)"/.exec(html)[1]);
    if (!bundle.ok) throw new Error(`bundling failed: ${(await bundle.text()).slice(0, 2000)}`);
    await waitForUrl(`${process.env.KURSO_API_URL}/rates`);
  } catch (error) {
    await stopStack();
    throw error;
  }
  return stopStack;
}
