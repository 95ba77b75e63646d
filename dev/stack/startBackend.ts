import { spawnSync } from 'node:child_process';
import { createFakeServer } from '../fakeServer/createFakeServer';
import type { ProcessGroup } from './ProcessGroup';
import type { DEFAULT_PORTS } from './ports';

const SERVER_COMMAND = ['-C', 'server', 'run', 'python', '-m', 'dev'];

interface BackendOptions {
  host: string;
  ports: typeof DEFAULT_PORTS;
  environment: NodeJS.ProcessEnv;
}

/** Runs a command of the server's development entry. On failure it exits; the cause is printed. */
export function runServerCommand(command: string, environment: NodeJS.ProcessEnv): void {
  const { status, error } = spawnSync('poetry', [...SERVER_COMMAND, command], {
    env: environment,
    stdio: 'inherit',
  });
  if (error)
    console.error(`Cannot run Poetry (${error.message}). The README lists the prerequisites.`);
  if (status !== 0) process.exit(1);
}

/** Migrates the database, then starts the fake server, the API and the worker with beat. */
export function startBackend(
  processes: ProcessGroup,
  { host, ports, environment }: BackendOptions,
): void {
  const fakeServerUrl = `http://127.0.0.1:${ports.fakeServer}`;
  const sampleFeeds = {
    RATE_FEED_URLS: `${fakeServerUrl}/feed/latest`,
    HISTORY_FEED_URLS: `${fakeServerUrl}/feed/v2/rates?base=USD`,
  };
  const env = {
    ...(environment.RATE_FEED_URLS ? {} : sampleFeeds),
    PUSH_GATEWAY_URL: fakeServerUrl,
    ...environment,
  };

  runServerCommand('prepare-database', env);
  createFakeServer().listen(ports.fakeServer, host).unref();
  processes.startProcess(
    'poetry',
    [...SERVER_COMMAND, 'api', `--host=${host}`, `--port=${ports.api}`],
    { env },
  );
  processes.startProcess('poetry', [...SERVER_COMMAND, 'worker'], { env });
}
