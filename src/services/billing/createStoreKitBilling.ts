import type { StoreKitModule } from '../../../modules/storekit-billing';
import { PRODUCTS } from '../../domain/entitlement/plan';
import { Decimal } from '../../domain/money/decimal';
import type { Billing } from './Billing';

export function createStoreKitBilling(storeKit: StoreKitModule): Billing {
  return {
    async getPlans() {
      if (!storeKit.canMakePayments()) return [];
      const storeProducts = await storeKit.getProducts(PRODUCTS.map(({ id }) => id));
      if (storeProducts.length === 0) throw new Error('the App Store returned no products');

      return PRODUCTS.flatMap((product) => {
        const storeProduct = storeProducts.find(({ id }) => id === product.id);
        return storeProduct
          ? [{ ...product, ...storeProduct, price: new Decimal(storeProduct.price) }]
          : [];
      });
    },
    purchase: (planId) => storeKit.purchaseProduct(planId),
    async restore() {
      await storeKit.syncTransactions();
      return storeKit.getCurrentReceipt();
    },
    currentEntitlement: () => storeKit.getCurrentReceipt(),
  };
}
