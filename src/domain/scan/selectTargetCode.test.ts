import { selectTargetCode } from './selectTargetCode';

it('skips the source currency', () => {
  expect(selectTargetCode('USD', ['USD', 'EUR'], 'premium')).toBe('EUR');
});

it('skips a currency that the tier locks', () => {
  expect(selectTargetCode('USD', ['EUR', 'RUB'], 'free')).toBe('RUB');
});

it('takes a free currency when no preferred one applies', () => {
  expect(selectTargetCode('USD', ['USD', 'EUR'], 'free')).toBe('MXN');
});
