/** The asset codes that each sign may stand for. The code of a dollar ends with D. */
const CODE_PATTERN_BY_SIGN = new Map([
  ['$', /^(?:..D|MXN|ARS|CLP|COP|CUP|DOP|UYU|USDT|USDC)$/],
  ['US$', /^USD$/],
  ['MX$', /^MXN$/],
  ['₽', /^RUB$/],
  ['Р', /^(?:RUB|BYN)$/],
  ['РУБ', /^(?:RUB|BYN)$/],
  ['€', /^EUR$/],
  ['£', /^GBP$/],
  ['¥', /^(?:JPY|CNY)$/],
  ['₿', /^BTC$/],
]);
const CODE_PATTERN = /^[A-Z]{3,4}$/;

/** Returns null if `unit`, the text beside an amount, is a sign or the code of `assetCode`. */
export function getUnitError(
  unit: string,
  assetCode: string,
): 'currencyMismatch' | 'invalid' | null {
  const sign = unit
    .toUpperCase()
    .replace(assetCode, '')
    .replace(/(.)\.$/, '$1');
  const codePattern = CODE_PATTERN_BY_SIGN.get(sign);
  if (sign === '' || codePattern?.test(assetCode)) return null;
  return codePattern || CODE_PATTERN.test(unit) ? 'currencyMismatch' : 'invalid';
}
