import type { ApiClient } from '../api/apiClient';
import type { AppDatabase } from '../database/schema';
import type { Services } from '../services/Services';

/** The dependencies that every store is built from. */
export interface StoreContext {
  services: Services;
  api: ApiClient;
  database: AppDatabase;
  installId: string;
  /** Tells the user that a write which no screen awaits has failed. */
  reportSaveError(): void;
}
