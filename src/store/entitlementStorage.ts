import type { Entitlement } from '../domain/entitlement/entitlement';
import type { SecureStorage } from '../services/secureStorage/SecureStorage';

const STORAGE_KEY = 'entitlement';
const DATE_FIELDS = ['expiresAt', 'verifiedAt'];

export interface EntitlementRecord {
  entitlement: Entitlement | null;
  /** A paid receipt that the server has not answered yet. */
  pendingReceipt: string | null;
  /** The receipt behind Premium. The store stops listing it when the subscription ends. */
  activeReceipt: string | null;
  /** False once the user has deleted their server data, which a verification must not undo. */
  mayCreateInstallation: boolean;
}

const EMPTY_RECORD: EntitlementRecord = {
  entitlement: null,
  pendingReceipt: null,
  activeReceipt: null,
  mayCreateInstallation: true,
};

export async function loadEntitlementRecord(storage: SecureStorage): Promise<EntitlementRecord> {
  const json = await storage.getItem(STORAGE_KEY);
  if (json === null) return EMPTY_RECORD;
  return JSON.parse(json, (key, value) =>
    value && DATE_FIELDS.includes(key) ? new Date(value) : value,
  );
}

export function saveEntitlementRecord(
  storage: SecureStorage,
  { entitlement, pendingReceipt, activeReceipt, mayCreateInstallation }: EntitlementRecord,
): Promise<void> {
  return storage.setItem(
    STORAGE_KEY,
    JSON.stringify({ entitlement, pendingReceipt, activeReceipt, mayCreateInstallation }),
  );
}
