import { createPurchase } from './__fixtures__/factories';
import { getPurchaseTotal } from './cashFlow';

it.each([
  ['adds the fee to the total of a buy', { quantity: 3, fee: 5 }, '305'],
  ['subtracts the fee from the total of a sale', { quantity: -3, fee: 5 }, '295'],
  ['returns a positive total for a sale', { quantity: -3, unitPrice: 64_935.06 }, '194805.18'],
])('%s', (_, options, expected) => {
  expect(getPurchaseTotal(createPurchase(options)).toString()).toBe(expected);
});
