import { getStoreKitModule } from '../../../modules/storekit-billing';
import type { Billing } from './Billing';
import { createStoreKitBilling } from './createStoreKitBilling';

/** Google Play accepts purchases only through its billing library, which Kurso does not use. */
const unavailableBilling: Billing = {
  getPlans: async () => [],
  purchase: (planId) => Promise.reject(new Error(`billing is unavailable: planId=${planId}`)),
  restore: async () => null,
  currentEntitlement: async () => null,
};

const storeKit = getStoreKitModule();

export const nativeBilling = storeKit ? createStoreKitBilling(storeKit) : unavailableBilling;
