import { foldText } from '../text/foldText';
import { AMERICAN_PESO_CODES, DOLLAR_CODES } from './currencyCodes';
import { inflectRussianNouns, inflectWords, splitWords } from './words';

const SOFT_ENDINGS = 'ь я ю ем е и ей ям ями ях';
const FEMININE_ENDINGS = '- а ы е у ой ам ами ах';

/** Each row holds the codes that share a name, the default first, and the forms of that name. */
const NAME_ROWS: [codes: string[], names: string][] = [
  [DOLLAR_CODES, `dollar dollars buck bucks dólar dólares ${inflectRussianNouns('доллар бакс')}`],
  [[...AMERICAN_PESO_CODES, 'PHP'], 'peso pesos pesito pesitos varo varos baro baros песо'],
  [
    ['RUB', 'BYN'],
    `ruble rubles rouble roubles rublo rublos ${inflectWords('рубл', SOFT_ENDINGS)}`,
  ],
  [['BTC'], `bitcoin bitcoins bitcoines биток ${inflectRussianNouns('биткоин битк')}`],
  [['ETH'], `ether ethers ethereum ${inflectRussianNouns('эфир эфириум')}`],
  [['EUR'], 'euro euros евро'],
  [['GBP', 'EGP'], `pound pounds quid sterling libra libras ${inflectRussianNouns('фунт')}`],
  [['JPY'], `yen yens yenes ${inflectWords('иен', FEMININE_ENDINGS)}`],
  [['CNY'], `yuan yuans yuanes renminbi ${inflectWords('юан', SOFT_ENDINGS)}`],
  [['CHF'], `franc francs franco francos ${inflectRussianNouns('франк')}`],
  [['INR', 'IDR', 'PKR'], 'rupee rupees rupiah rupia rupias рупия рупии рупию рупиях'],
  [['KRW'], 'won wons wones вона воны вон'],
  [['TRY'], `lira liras ${inflectWords('лир', FEMININE_ENDINGS)}`],
  [['UAH'], `hryvnia hryvnias grivna grivnas гривен ${inflectWords('гривн', FEMININE_ENDINGS)}`],
  [['BRL'], `real reais reales ${inflectRussianNouns('реал')}`],
  [['KZT'], 'tenge тенге'],
  [['GEL'], 'lari лари'],
  [['AMD'], `dram drams ${inflectRussianNouns('драм')}`],
  [['THB'], `baht bahts ${inflectRussianNouns('бат')}`],
  [['VND'], `dong dongs đồng ${inflectRussianNouns('донг')}`],
  [['AED', 'MAD'], `dirham dirhams ${inflectRussianNouns('дирхам')}`],
  [['ILS'], `shekel shekels séquel séqueles ${inflectWords('шекел', SOFT_ENDINGS)}`],
  [['PLN'], 'zloty zlotys esloti eslotis злотый злотых'],
  [['HUF'], `forint forints forinto forintos ${inflectRussianNouns('форинт')}`],
  [['MYR'], 'ringgit ringgits'],
  [['ZAR'], 'rand rands'],
  [['NGN'], 'naira nairas'],
  [['PEN'], 'sol soles'],
  [['GTQ'], 'quetzal quetzales'],
  [['CRC'], 'colones'],
  [['HNL'], 'lempira lempiras'],
  [['PYG'], 'guaraní guaraníes'],
  [['VES'], 'bolívar bolívares'],
  [['BOB'], 'boliviano bolivianos'],
  [['NIO'], 'córdoba córdobas'],
  [['PAB'], 'balboa balboas'],
  [['RON', 'MDL'], 'leu lei лей леев'],
  [['BGN'], 'lev leva лева левов'],
  [['ALL'], 'lek leks lekë'],
  [['MKD'], 'denar denars denares'],
  [['TJS'], 'somoni сомони'],
  [['MNT'], `tugrik tugriks ${inflectRussianNouns('тугрик')}`],
  [['BDT'], 'taka takas'],
  [['MMK'], 'kyat kyats'],
  [['KHR'], 'riel riels'],
  [['ETB'], 'birr'],
  [['GHS'], 'cedi cedis'],
];

/** Names with no default: only a nationality or the speaker's region selects a code. */
const SHARED_NAME_ROWS: typeof NAME_ROWS = [
  [
    ['SEK', 'NOK', 'DKK', 'CZK'],
    `krona kronor krone kroner koruna korun crowns coronas ${inflectWords('крон', FEMININE_ENDINGS)}`,
  ],
  [['KWD', 'JOD', 'RSD'], `dinar dinars dinares dinara ${inflectRussianNouns('динар')}`],
  [['SAR', 'QAR'], `rial rials riales riyal riyals ${inflectRussianNouns('риал')}`],
  [['UZS', 'KGS'], `som soms so'm soʻm сум сума сумов сом сома сомов`],
  [['KES', 'TZS', 'UGX'], `shilling shillings chelín chelines ${inflectRussianNouns('шиллинг')}`],
  [['AZN', 'TMT'], `manat manats ${inflectRussianNouns('манат')}`],
];

export interface CurrencyName {
  codes: string[];
  defaultCode: string | null;
}

const NAME_BY_WORD = new Map<string, CurrencyName>([
  ...createEntries(NAME_ROWS, true),
  ...createEntries(SHARED_NAME_ROWS, false),
]);

function createEntries(rows: typeof NAME_ROWS, hasDefault: boolean): [string, CurrencyName][] {
  return rows.flatMap(([codes, names]) => {
    const name = { codes, defaultCode: hasDefault ? (codes[0] ?? null) : null };
    return splitWords(foldText(names)).map((word): [string, CurrencyName] => [word, name]);
  });
}

/** Looks up an English, Spanish or Russian currency name that has passed through `foldText`. */
export function findCurrencyName(foldedWord: string): CurrencyName | undefined {
  return NAME_BY_WORD.get(foldedWord);
}

/** Returns the code of `name` in `regionCode`. An ISO 4217 code starts with its region's code. */
export function getRegionalCode(name: CurrencyName, regionCode: string | undefined): string | null {
  return name.codes.find((code) => code.slice(0, 2) === regionCode) ?? name.defaultCode;
}
