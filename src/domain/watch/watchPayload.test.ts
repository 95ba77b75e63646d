import { subHours } from 'date-fns/subHours';
import { createSnapshot, CURRENT_TIME, getAsset } from '../../../test/factories';
import bundledAssets from '../../api/generated/assets.json';
import fixture from './__fixtures__/watchPayload.json';
import { createWatchPayload } from './watchPayload';

function createCatalogue(assets) {
  return new Map(assets.map((asset) => [asset.code, asset]));
}

function createPayload(overrides = {}) {
  const input = {
    snapshot: createSnapshot(),
    assetsByCode: createCatalogue(['BTC', 'JPY', 'USD'].map(getAsset)),
    rowCodes: ['USD', 'BTC'],
    tier: 'premium',
    entitlement: { premium: true, verifiedAt: CURRENT_TIME },
    language: 'en',
    regionCode: 'US',
    localeFormatting: true,
    analyticsConsent: 'unset',
    ...overrides,
  };
  return createWatchPayload(input, CURRENT_TIME);
}

const listCodes = (payload) => payload.currencies.map(({ code }) => code);

it('produces the documented fixture', () => {
  expect(createPayload()).toStrictEqual(fixture);
});

it('has no Premium once the tier is Free, whatever the stored entitlement says', () => {
  expect(createPayload({ tier: 'free' })).toMatchObject({
    isPremium: false,
    premiumValidUntil: null,
  });
});

it('has no currencies before the first refresh', () => {
  expect(createPayload({ snapshot: null }).currencies).toEqual([]);
});

it('orders the converter rows first, then fiat, then crypto', () => {
  const assetsByCode = createCatalogue(['BTC', 'EUR', 'MXN', 'RUB', 'USD'].map(getAsset));

  const payload = createPayload({ assetsByCode, rowCodes: ['RUB', 'MXN'] });

  expect(listCodes(payload)).toEqual(['RUB', 'MXN', 'EUR', 'USD', 'BTC']);
});

it('omits a converter row that has no rate', () => {
  const assetsByCode = createCatalogue(['CHF', 'USD'].map(getAsset));

  expect(listCodes(createPayload({ assetsByCode, rowCodes: ['CHF', 'USD'] }))).toEqual(['USD']);
});

it('omits a delisted asset', () => {
  const assetsByCode = createCatalogue([getAsset('USD'), { ...getAsset('JPY'), isDelisted: true }]);

  expect(listCodes(createPayload({ assetsByCode }))).toEqual(['USD']);
});

it('uses the names and separators of the language', () => {
  const payload = createPayload({ language: 'ru', regionCode: 'RU' });

  expect(payload.currencies[0].name).toBe('Доллар США');
  expect(payload.numberFormat).toEqual({ decimalSeparator: ',', groupSeparator: '\u00a0' });
});

it('uses the plain number format when localeFormatting is off', () => {
  const payload = createPayload({ localeFormatting: false, rowCodes: ['JPY'] });

  expect(payload.currencies[0].decimals).toBe(2);
  expect(payload.numberFormat).toEqual({ decimalSeparator: '.', groupSeparator: '' });
});

it.each([
  ['download time of a current rate', 1, CURRENT_TIME],
  ['publication time of a lagging rate', 30, subHours(CURRENT_TIME, 30)],
])('sets updatedAt to the %s', (_description, lagHours, expectedTime) => {
  const snapshot = createSnapshot({ publishedAt: subHours(CURRENT_TIME, lagHours) });

  expect(createPayload({ snapshot }).currencies[0].updatedAt).toBe(expectedTime.getTime());
});

it('stays under 64 KB with the whole catalogue in Russian', () => {
  const rates = Object.fromEntries(bundledAssets.map(({ code }) => [code, '0.0000123456789012']));

  const payload = createPayload({
    assetsByCode: createCatalogue(bundledAssets),
    snapshot: createSnapshot({ rates }),
    language: 'ru',
  });

  expect(Buffer.byteLength(JSON.stringify(payload))).toBeLessThan(64_000);
});
