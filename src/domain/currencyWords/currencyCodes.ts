import { splitWords } from './words';

export const DOLLAR_CODES = splitWords(`
  USD CAD AUD NZD SGD HKD TWD BBD BMD BND BSD BZD FJD GYD JMD KYD LRD NAD SBD SRD TTD XCD`);
export const AMERICAN_PESO_CODES = splitWords('MXN ARS CLP COP CUP DOP UYU');

/** The currencies whose prices are written with `$`. */
export const DOLLAR_SIGN_CODES: ReadonlySet<string> = new Set([
  ...DOLLAR_CODES,
  ...AMERICAN_PESO_CODES,
  ...splitWords('BRL CVE MOP NIO TOP WST'),
]);

/** Other tickers are omitted, because many are words on packaging: `ONE`, `HOT`, `CAKE`. */
const CRYPTO_CODES = splitWords('BTC ETH USDT USDC XRP BNB DOGE LTC BCH XMR');

/** The currencies in which `1.299` has three decimals and no grouping. */
export const THREE_DECIMAL_CODES: ReadonlySet<string> = new Set([
  ...CRYPTO_CODES,
  ...splitWords('BHD JOD KWD LYD OMR TND'),
]);

/** Codes that are also ordinary words, brands or units. */
export const HOMOGRAPH_CODES: ReadonlySet<string> = new Set(
  splitWords('ALL AMD BAM BOB BTN COP CUP GEL KGS MAD MOP PEN RON SOS TOP TRY'),
);

export const CURRENCY_CODES: ReadonlySet<string> = new Set([
  ...DOLLAR_SIGN_CODES,
  ...THREE_DECIMAL_CODES,
  ...HOMOGRAPH_CODES,
  ...splitWords(`
    AED AFN AOA AWG AZN BDT BGN BIF BWP BYN CDF CHF CNY CRC CZK DJF DKK DZD EGP ERN ETB EUR FKP
    GBP GHS GIP GMD GNF GTQ HNL HTG HUF IDR ILS INR IQD IRR ISK JPY KES KHR KMF KPW KRW KZT LAK
    LBP LKR LSL MDL MGA MKD MMK MNT MRU MUR MVR MWK MYR MZN NGN NOK NPR PAB PGK PHP PKR PLN PYG
    QAR RSD RUB RWF SAR SCR SDG SEK SHP SLE SSP STN SYP SZL THB TJS TMT TZS UAH UGX UZS VES VND
    VUV XAF XCG XOF XPF YER ZAR ZMW ZWG`),
]);
