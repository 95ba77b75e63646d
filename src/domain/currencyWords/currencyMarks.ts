import { foldText } from '../text/foldText';
import { CURRENCY_CODES } from './currencyCodes';
import { findCurrencyName } from './currencyNames';
import { splitWords } from './words';

/** A currency as written beside an amount. */
export interface CurrencyMark {
  /** Null for `$` alone and for other signs that several currencies share. */
  code: string | null;
  isBareDollar: boolean;
}

/** The body of a character class that matches every Unicode currency symbol in common use. */
export const SYMBOL_CHARACTERS = '$£¤¥ƒ֏؋৳฿៛\\u20a0-\\u20c0﷼￥';

/**
 * Signs have no dots, and only those with a capital letter are case-sensitive. The Latin `p` is
 * how a recognizer reads `₽`.
 */
const SIGNS_BY_CODE = {
  USD: 'us$ u$s $us u$ dls dlls долл',
  MXN: 'mx$ mex$',
  RUB: '₽ р руб rur p',
  BTC: '₿',
  EUR: '€',
  GBP: '£ ₤',
  JPY: '¥ ￥ 円',
  CNY: 'cn¥ 元 rmb',
  CAD: 'c$ ca$ can$ cdn$',
  AUD: 'a$ au$',
  NZD: 'nz$',
  HKD: 'hk$',
  SGD: 's$ sg$',
  TWD: 'nt$',
  XCD: 'ec$',
  JMD: 'j$',
  DOP: 'rd$',
  UYU: '$u',
  BRL: 'r$',
  PEN: 's/',
  CRC: '₡',
  PYG: '₲',
  UAH: '₴ грн',
  KZT: '₸ тг',
  GEL: '₾',
  AMD: '֏',
  AZN: '₼',
  TRY: '₺ tl',
  PLN: 'zł zl',
  CZK: 'kč kc',
  HUF: 'Ft',
  RON: 'lei',
  BGN: 'лв',
  CHF: 'sfr',
  ILS: '₪',
  KWD: 'kd دك',
  BHD: 'bd',
  EGP: 'e£',
  NGN: '₦',
  GHS: '₵',
  INR: '₹',
  BDT: '৳',
  KRW: '₩ 원',
  MNT: '₮',
  THB: '฿ บาท',
  LAK: '₭',
  KHR: '៛',
  VND: '₫ đ vnđ',
  PHP: '₱',
  MYR: 'rm',
  IDR: 'rp',
};
const SHARED_SIGNS = new Set(
  splitWords('kr nkr dkr rs fr bs gs ksh tsh ush tk dh dhs din дин cfa fcfa R'),
);

const CODE_BY_SIGN = new Map(
  Object.entries(SIGNS_BY_CODE).flatMap(([code, signs]) =>
    splitWords(signs).map((sign) => [sign, code]),
  ),
);
const SYMBOL_PATTERN = new RegExp(`[${SYMBOL_CHARACTERS}]`);

/** Reads `word` as a currency sign, code or name. Returns null for any other word. */
export function findCurrencyMark(word: string): CurrencyMark | null {
  if (word === '') return null;
  if (word === '$') return { code: null, isBareDollar: true };

  const sign = word.replace(/[. ]/g, '');
  const lowercaseSign = sign.toLowerCase();
  const symbol = SYMBOL_PATTERN.exec(sign)?.[0] ?? '';
  const isoCode = sign.replace(symbol, '').toUpperCase();
  const code =
    CODE_BY_SIGN.get(sign) ??
    CODE_BY_SIGN.get(lowercaseSign) ??
    (CURRENCY_CODES.has(isoCode) ? isoCode : CODE_BY_SIGN.get(symbol));
  if (code !== undefined) return { code, isBareDollar: false };

  if (symbol !== '' || SHARED_SIGNS.has(sign) || SHARED_SIGNS.has(lowercaseSign)) {
    return { code: null, isBareDollar: symbol === '$' };
  }
  const name = findCurrencyName(foldText(sign));
  return name ? { code: name.defaultCode, isBareDollar: false } : null;
}
