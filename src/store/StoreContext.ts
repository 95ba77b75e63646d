import type { ApiClient } from '../api/apiClient';
import type { OpenedDatabase } from '../database/openDatabase';
import type { Services } from '../services/Services';

/** The dependencies that every store is built from. */
export interface StoreContext extends OpenedDatabase {
  services: Services;
  api: ApiClient;
  installId: string;
  /** Tells the user that a write which no screen awaits has failed. */
  reportSaveError(): void;
}
