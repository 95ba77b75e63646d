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
}

export async function loadEntitlementRecord(storage: SecureStorage): Promise<EntitlementRecord> {
  const json = await storage.getItem(STORAGE_KEY);
  if (json === null) return { entitlement: null, pendingReceipt: null, activeReceipt: null };
  return JSON.parse(json, (key, value) =>
    value && DATE_FIELDS.includes(key) ? new Date(value) : value,
  );
}

export function saveEntitlementRecord(
  storage: SecureStorage,
  { entitlement, pendingReceipt, activeReceipt }: EntitlementRecord,
): Promise<void> {
  return storage.setItem(
    STORAGE_KEY,
    JSON.stringify({ entitlement, pendingReceipt, activeReceipt }),
  );
}
