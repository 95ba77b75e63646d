import { createStore, type StoreApi } from 'zustand';
import type { ApiSchemas } from '../api/apiClient';
import { postReceipt } from '../api/entitlementApi';
import { getTier } from '../domain/entitlement/entitlement';
import type { Tier } from '../domain/entitlement/tier';
import type { StoreContext } from './StoreContext';
import type { Stores } from './Stores';
import { createSerialQueue } from './createSerialQueue';
import {
  type EntitlementRecord,
  loadEntitlementRecord,
  saveEntitlementRecord,
} from './entitlementStorage';

export type VerificationResult = ApiSchemas['Entitlement']['status'] | 'unreachable';

interface EntitlementState extends EntitlementRecord {
  tier: Tier;
  /** The action that opened the Paywall, to complete if the user leaves it with Premium. */
  onUnlock?: () => void;
  /** Stores a receipt from a purchase or a restore, then verifies it. */
  submitReceipt(receipt: string): Promise<VerificationResult>;
  /** Verifies the pending receipt, if any, and the store's current one. */
  verifyEntitlement(): Promise<void>;
  /** Runs `operation` after the current verification, and holds back the next until it settles. */
  runBetweenVerifications(operation: () => Promise<void>): Promise<void>;
  /** Stops verifications from creating the installation, after the server has erased it. */
  detachFromServer(): Promise<void>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export async function createEntitlementStore(
  { api, services, reportSaveError }: StoreContext,
  { device }: Pick<Stores, 'device'>,
): Promise<EntitlementStore> {
  const { billing, clock, secureStorage } = services;
  const storedRecord = await loadEntitlementRecord(secureStorage);
  // A slow reply about an old receipt must not overwrite the reply about a new one.
  const runInOrder = createSerialQueue();

  function updateTier(): void {
    const tier = getTier(store.getState().entitlement, clock.getCurrentTime());
    if (tier !== store.getState().tier) store.setState({ tier });
  }

  async function updateRecord(changes: Partial<EntitlementRecord>): Promise<void> {
    const record = { ...store.getState(), ...changes };
    store.setState({ ...changes, tier: getTier(record.entitlement, clock.getCurrentTime()) });
    await saveEntitlementRecord(secureStorage, record).catch(reportSaveError);
  }

  async function verifyReceipt(receipt: string): Promise<VerificationResult> {
    const { mayCreateInstallation } = store.getState();
    const reply = await postReceipt(api, { receipt, mayCreateInstallation }).catch(() => null);
    if (reply === null) return 'unreachable';

    const { premium, plan, isFamilyShared } = reply;
    const { pendingReceipt } = store.getState();
    const expiresAt = reply.expiresAt === null ? null : new Date(reply.expiresAt);
    await updateRecord({
      entitlement: { premium, plan, isFamilyShared, expiresAt, verifiedAt: clock.getCurrentTime() },
      pendingReceipt: pendingReceipt === receipt ? null : pendingReceipt,
      activeReceipt: premium ? receipt : null,
    });
    return reply.status;
  }

  async function verifyKnownReceipts(): Promise<void> {
    const { pendingReceipt, activeReceipt } = store.getState();
    if (pendingReceipt !== null) {
      const result = await verifyReceipt(pendingReceipt);
      if (result === 'active' || result === 'unreachable') return;
    }
    const receipt = (await billing.currentEntitlement().catch(() => null)) ?? activeReceipt;
    if (receipt !== null) await verifyReceipt(receipt);
  }

  const store = createStore<EntitlementState>(() => ({
    ...storedRecord,
    tier: getTier(storedRecord.entitlement, clock.getCurrentTime()),
    async submitReceipt(receipt) {
      await updateRecord({ pendingReceipt: receipt });
      return runInOrder(() => verifyReceipt(receipt));
    },
    verifyEntitlement: () => runInOrder(verifyKnownReceipts),
    runBetweenVerifications: runInOrder,
    detachFromServer: () => updateRecord({ mayCreateInstallation: false }),
  }));

  device.subscribe(updateTier);
  return store;
}
