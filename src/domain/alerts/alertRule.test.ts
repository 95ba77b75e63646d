import { createOnceRule } from '../../../test/alertFactories';
import { deserializeRule, isSameRule, selectDefaultPair, serializeRule } from './alertRule';

it('compares targets by value', () => {
  expect(isSameRule(createOnceRule('17.50'), createOnceRule('17.5'))).toBe(true);
});

it('rejects a rule that lacks a field of its type', () => {
  const fields = { ...serializeRule(createOnceRule()), direction: null };

  expect(() => deserializeRule(fields)).toThrow('type=once');
});

it.each([
  [['EUR', 'EUR', 'JPY'], 'premium', { base: 'EUR', quote: 'JPY' }],
  [[undefined, 'BTC', 'EUR'], 'free', { base: 'BTC', quote: 'USD' }],
])('selects the default pair from %j on the %s tier', (codes, tier, expectedPair) => {
  expect(selectDefaultPair(codes, tier)).toEqual(expectedPair);
});
