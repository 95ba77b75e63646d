import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(delimiter)
      .flatMap((directory) => CHROMIUM_NAMES.map((name) => join(directory, name)))
      .find(existsSync);
  if (!path) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  return path;
}

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/startStack.ts',
  outputDir: `../build/playwright/${(process.env.KURSO_RUN_ID ??= String(process.pid))}`,
  reporter: 'list',
  // The tests share one server, and some of them move its rates.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    locale: 'en-US',
    timezoneId: 'America/Mexico_City',
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
