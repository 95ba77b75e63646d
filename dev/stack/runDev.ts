// `npm run dev`: starts the backend and Expo, and stops all of them when one exits.
import { once } from 'node:events';
import { ProcessGroup } from './ProcessGroup';
import { EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT } from './expo';
import { DEFAULT_PORTS } from './ports';
import { startBackend } from './startBackend';
import { waitForUrl } from './waitForUrl';

async function runExpo(processes: ProcessGroup): Promise<void> {
  await waitForUrl(`http://127.0.0.1:${DEFAULT_PORTS.api}/assets`);
  processes.startProcess(process.execPath, [EXPO_CLI_PATH, 'start', 'dev', '--go'], {
    stdio: 'inherit',
    env: {
      ...process.env,
      ...OFFLINE_EXPO_ENVIRONMENT,
      // Headless mode hides the QR code and the keyboard shortcuts.
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
      EXPO_PUBLIC_HAS_OWN_FEEDS: process.env.RATE_FEED_URLS ? '1' : '',
    },
  });
  await processes.waitForFirstExit();
}

async function runDevelopmentStack(): Promise<void> {
  const processes = new ProcessGroup();
  // All interfaces, so that a phone on the same network can connect.
  startBackend(processes, { host: '0.0.0.0', ports: DEFAULT_PORTS, environment: process.env });
  try {
    await Promise.race([
      runExpo(processes),
      processes.waitForFirstExit(),
      once(process, 'SIGINT'),
      once(process, 'SIGTERM'),
    ]);
  } finally {
    await processes.stopAll();
  }
  process.exit();
}

void runDevelopmentStack();
