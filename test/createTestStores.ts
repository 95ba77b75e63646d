import { setImmediate as waitForPendingPromises } from 'node:timers/promises';
import { createApiClient } from '../src/api/apiClient';
import { loadInstallId } from '../src/api/installId';
import { openDatabase } from '../src/database/openDatabase';
import { createStores } from '../src/store/createStores';

/** Builds the stores without rendering. A second call with the same `services` is a restart. */
export async function createTestStores(services) {
  // The writes of the previous launch finish first.
  await waitForPendingPromises();
  const installId = await loadInstallId(services);
  return createStores({
    services,
    installId,
    api: createApiClient(services.serverConnection, installId),
    ...(await openDatabase(services.database)),
    reportSaveError: jest.fn(),
  });
}
