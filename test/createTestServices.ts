import { randomUUID } from 'node:crypto';
import { applyControls } from '../dev/fakes/Fake';
import { createFakes } from '../dev/fakes/createFakes';
import { createNodeDatabase } from '../dev/fakes/createNodeDatabase';
import { migrateDatabase } from '../src/database/migrateDatabase';
import { MIGRATIONS } from '../src/database/migrations';
import { createFakeApi } from './createFakeApi';
import { createDocumentSql } from './documentSql';
import { CURRENT_TIME } from './factories';

function createMemorySecureStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  };
}

/**
 * Returns the services of a fresh install, past onboarding unless `settings` says otherwise.
 * `documents` and `setupSql` fill the database, `controls` sets the fakes by service name, and
 * `routes` overrides handlers of the fake API. The clock stands still at `CURRENT_TIME`.
 */
export async function createTestServices({
  settings,
  documents,
  setupSql = '',
  controls = {},
  routes,
  locale,
} = {}) {
  const fakes = createFakes({ baseClock: { getCurrentTime: () => CURRENT_TIME } });
  const localePreferences = {
    languageCode: 'en',
    regionCode: 'US',
    timeZone: 'UTC',
    uses24HourClock: true,
    ...locale,
  };
  const services = {
    ...fakes,
    clipboard: { readText: jest.fn(async () => ''), writeText: jest.fn() },
    database: createNodeDatabase(),
    deviceLocale: { getPreferences: () => localePreferences },
    haptics: { playTick: jest.fn() },
    idGenerator: { createUuid: () => randomUUID() },
    links: { openUrl: jest.fn(async () => {}), openSystemSettings: jest.fn() },
    secureStorage: createMemorySecureStorage(),
    serverConnection: createFakeApi(fakes),
  };
  applyControls(services, controls);
  Object.assign(services.serverConnection.routes, routes);

  await migrateDatabase(await services.database.openConnection(), MIGRATIONS);
  const documentSql = createDocumentSql({
    settings: { isOnboardingComplete: true, ...settings },
    ...documents,
  });
  services.database.sqlite.exec(documentSql + setupSql);
  return services;
}
