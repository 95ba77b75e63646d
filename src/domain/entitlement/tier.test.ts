import bundledAssets from '../../api/generated/assets.json';
import { canUseAsset, getUsableCurrency } from './tier';

it('locks on the Free tier exactly the assets that the server marks premium', () => {
  const lockedAssets = bundledAssets.filter(({ code }) => !canUseAsset('free', code));

  expect(lockedAssets).toEqual(bundledAssets.filter(({ premium }) => premium));
});

it.each([
  ['free', 'USD'],
  ['premium', 'EUR'],
])('on the %s tier uses %s for the display currency EUR', (tier, expected) => {
  expect(getUsableCurrency(tier, 'EUR')).toBe(expected);
});
