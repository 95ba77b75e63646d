import { CURRENCY_CODES, DOLLAR_SIGN_CODES } from '../../currencyWords/currencyCodes';

/** Matched exactly, unlike the signs of a scan, so that `$1.5k` is not read as 1.5. */
const CODES_BY_SIGN = new Map([
  ['$', [...DOLLAR_SIGN_CODES, 'USDT', 'USDC']],
  ['US$', ['USD']],
  ['MX$', ['MXN']],
  ['₽', ['RUB']],
  ['Р', ['RUB', 'BYN']],
  ['РУБ', ['RUB', 'BYN']],
  ['€', ['EUR']],
  ['£', ['GBP']],
  ['¥', ['JPY', 'CNY']],
  ['₿', ['BTC']],
]);

/** Returns null if `unit`, the text beside an amount, is a sign or the code of `assetCode`. */
export function getUnitError(
  unit: string,
  assetCode: string,
): 'currencyMismatch' | 'invalid' | null {
  const sign = unit.toUpperCase().replace(assetCode, '');
  const codes = CODES_BY_SIGN.get(sign.replace(/\.$/, ''));
  if (sign === '' || codes?.includes(assetCode)) return null;
  return codes || CURRENCY_CODES.has(sign) ? 'currencyMismatch' : 'invalid';
}
