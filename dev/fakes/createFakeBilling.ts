import { addDays } from 'date-fns/addDays';
import { createStore } from 'zustand';
import { type Plan, PRODUCTS } from '../../src/domain/entitlement/plan';
import { Decimal } from '../../src/domain/money/decimal';
import type { Billing } from '../../src/services/billing/Billing';
import type { Clock } from '../../src/services/clock/Clock';
import type { Fake } from './Fake';

const PRICES = {
  individual: { weekly: '0.99', monthly: '2.99', yearly: '19.99' },
  family: { weekly: '1.99', monthly: '4.99', yearly: '34.99' },
};
const DAY_COUNT_BY_PERIOD = { weekly: 7, monthly: 30, yearly: 365 };

const PLANS = PRODUCTS.map((product): Plan => {
  const price = PRICES[product.kind][product.period];
  return { ...product, price: new Decimal(price), currencyCode: 'USD', displayPrice: `$${price}` };
});

interface Controls {
  store: 'available' | 'unresponsive' | 'unreachable' | 'unsupported';
  purchaseOutcome: 'purchased' | 'cancelled' | 'pending' | 'failed' | 'unresponsive';
  /** 'restorable' exists in the store account, but reaches this device only through `restore`. */
  subscription: 'none' | 'active' | 'familyShared' | 'expired' | 'restorable';
  productId: string;
}

export function createFakeBilling(clock: Clock): Fake<Billing, Controls> {
  const controls = createStore<Controls>(() => ({
    store: 'available',
    purchaseOutcome: 'purchased',
    subscription: 'none',
    productId: 'kurso.individual.yearly',
  }));
  // Distinct per launch, so that parallel browser tests do not share a subscription.
  const originalTransactionId = Math.random().toString().slice(2);

  function createReceipt(): string {
    const { subscription } = controls.getState();
    const isFamilyShared = subscription === 'familyShared';
    const productId = isFamilyShared ? 'kurso.family.yearly' : controls.getState().productId;
    const period = PRODUCTS.find(({ id }) => id === productId)?.period ?? 'yearly';
    const dayCount = DAY_COUNT_BY_PERIOD[period];
    const expiresAt = addDays(clock.getCurrentTime(), subscription === 'expired' ? -30 : dayCount);
    return `fake:${JSON.stringify({ productId, originalTransactionId, expiresAt, isFamilyShared })}`;
  }

  async function connectToStore(): Promise<void> {
    const { store } = controls.getState();
    if (store === 'unreachable') throw new Error('store is unreachable');
    if (store === 'unresponsive') await new Promise(() => {});
  }

  async function currentEntitlement(): Promise<string | null> {
    const { subscription } = controls.getState();
    return subscription === 'none' || subscription === 'restorable' ? null : createReceipt();
  }

  return {
    controls,
    currentEntitlement,
    async getPlans() {
      await connectToStore();
      return controls.getState().store === 'unsupported' ? [] : PLANS;
    },
    async purchase(productId) {
      const { purchaseOutcome } = controls.getState();
      if (purchaseOutcome === 'unresponsive') return new Promise(() => {});
      if (purchaseOutcome === 'failed') throw new Error(`purchase failed: productId=${productId}`);
      if (purchaseOutcome !== 'purchased') return { kind: purchaseOutcome };
      controls.setState({ subscription: 'active', productId });
      return { kind: 'purchased', receipt: createReceipt() };
    },
    async restore() {
      await connectToStore();
      if (controls.getState().subscription === 'restorable')
        controls.setState({ subscription: 'active' });
      return currentEntitlement();
    },
  };
}
