import type { i18n } from 'i18next';
import { createApiClient } from '../api/apiClient';
import { loadInstallId } from '../api/installId';
import { showToast } from '../components/Toast';
import { openDatabase } from '../database/openDatabase';
import type { Services } from '../services/Services';
import type { Stores } from '../store/Stores';
import { createStores } from '../store/createStores';

/** Opens the stored data, builds the stores, and makes `translator` follow the language setting. */
export async function launchApp(services: Services, translator: i18n): Promise<Stores> {
  const [database, installId] = await Promise.all([
    openDatabase(services.database),
    loadInstallId(services),
  ]);
  const stores = await createStores({
    ...database,
    services,
    installId,
    api: createApiClient(services.serverConnection, installId),
    reportSaveError: () => showToast(translator.t('common.saveFailed'), 'error'),
  });

  function applyLanguage(): void {
    const { language } = stores.settings.getState().settings;
    if (language !== translator.language) void translator.changeLanguage(language);
  }
  applyLanguage();
  stores.settings.subscribe(applyLanguage);
  return stores;
}
