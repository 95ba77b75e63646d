import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

export default defineConfig(baseConfig, {
  testMatch: '*.screenshots.ts',
  globalTeardown: './support/writeContactSheets.ts',
  workers: '50%',
  timeout: 600_000,
  projects: ['en-US', 'es-MX', 'ru-RU'].map((locale) => ({
    name: locale.slice(0, 2),
    use: { locale },
  })),
});
