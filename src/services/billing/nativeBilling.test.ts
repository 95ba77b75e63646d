import { createStoreKitBilling } from './createStoreKitBilling';
import { nativeBilling } from './nativeBilling';

jest.mock('../../../modules/storekit-billing', () => ({ getStoreKitModule: () => null }));

const MONTHLY_PRODUCT = {
  id: 'kurso.family.monthly',
  price: '99',
  currencyCode: 'MXN',
  displayPrice: '$99.00',
};

function createBilling(overrides) {
  return createStoreKitBilling({
    canMakePayments: () => true,
    getProducts: async () => [MONTHLY_PRODUCT],
    ...overrides,
  });
}

it('offers no plans without the StoreKit module', async () => {
  expect(await nativeBilling.getPlans()).toEqual([]);
});

it('offers no plans when payments are restricted', async () => {
  expect(await createBilling({ canMakePayments: () => false }).getPlans()).toEqual([]);
});

it('offers only the products that the store returns', async () => {
  expect(await createBilling().getPlans()).toMatchObject([
    { kind: 'family', period: 'monthly', displayPrice: '$99.00' },
  ]);
});

it('rejects when the store returns no products', async () => {
  await expect(createBilling({ getProducts: async () => [] }).getPlans()).rejects.toThrow(
    'no products',
  );
});

it('restores the receipt that appears after synchronization', async () => {
  const getCurrentReceipt = jest.fn(async () => null);
  const billing = createBilling({
    getCurrentReceipt,
    syncTransactions: async () => getCurrentReceipt.mockResolvedValue('jws'),
  });

  expect(await billing.restore()).toBe('jws');
});
