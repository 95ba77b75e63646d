import { splitWords } from '../currencyWords/words';
import type { DecimalSeparator } from '../money/separators';
import { createKeywordPattern } from './keywordPattern';

/** Why a number is taken for a price, from the strongest reason to the weakest. */
export type PriceEvidence = 'currency' | 'format' | 'label' | 'isolation';

/** A number with the lowercase text of its line on each side. */
interface NumberContext {
  prefix: string;
  digits: string;
  suffix: string;
}

/** The last row holds Latin look-alikes of Russian units. */
const UNITS = new Set(
  splitWords(`
    % ° " g gr grs gm kg kgs mg oz lb lbs fl ml cl l lt ltr lts gal mm cm m km ft inch mi mph w kw v
    mah hz gb mb tb kcal cal pc pcs pk ct pz pza pzas pzs ud uds h hr hrs min sec am pm st nd rd th
    mp px dpi ppi fps khz mhz ghz bit ms db lm wh kwh hp rpm psi btu cc qt yd
    x х grams gramos kilos litre litres liter liters litro litros miles metros items piezas points
    pts puntos stars hours horas days días years años
    г гр кг мг л мл мм см м вт шт ккал ч мин грамм литра баллов лет год года
    r n mn wt`),
);
const NEXT_WORD_PATTERN = /^ ?([%°"]|[a-zа-яà-ž]+)/;

const MONTHS = `
  jan(uary)? feb(ruary)? mar(ch)? apr(il)? may june? july? aug(ust)? sept?(ember)? oct(ober)?
  nov(ember)? dec(ember)? ene(ro)? febrero marzo abr(il)? mayo junio julio ago(sto)? septiembre
  octubre noviembre dic(iembre)? янв фев мар апр мая май июн июл авг сен окт ноя дек`;
const MONTH_PATTERN = new RegExp(`^(?:${splitWords(MONTHS).join('|')})$`);

const IDENTIFIER_LABEL_PATTERN = createKeywordPattern(
  `tel teléfono phone fax no id sku upc ean plu ref art code código folio lot lote version ver v
   date fecha exp until time hora horario open hours weight qty rating size talla
   aisle room gate exit floor table page pasillo puerta salida piso mesa
   тел арт артикул код инн дата время годен_до вес масса`,
  '[ .:#]*$',
);
const PRICE_LABEL_PATTERN = createKeywordPattern(
  `price now only from sale total due cash change precio ahora s[oó]lo desde oferta importe pagar
   efectivo cambio цена стоимость от итого? всего оплате сумма наличными сдача
   cena preis prix pris prijs prezzo preço ab od ціна cijena fiyat hinta pre[tț] harga giá kaina`,
  '[ .:=]*$',
);

const THRESHOLD_LABEL_PATTERN = createKeywordPattern(
  '(orders|purchases)(_over|_above|_of)? (mayores|superiores)_a (заказе|покупке)_от',
  ' ?\\S{0,3}$',
);

const DAY = /[0-3]\d\.(0[1-9]|1[0-2])/.source;
const HOUR = /[0-2]?\d\.[03]0/.source;
// The dates of an offer and opening hours look like amounts with cents: до 15.01, 10.00-22.00.
const DAY_OR_HOUR_PATTERN = new RegExp(`^(?:${DAY}|${HOUR})$`);
const END_DATE_PATTERN = createKeywordPattern('до по until hasta(_el)?', `\\s${DAY}`);
const RANGE_PATTERN = new RegExp(`${DAY} ?[-–] ?${DAY}|${HOUR}[-–]${HOUR}`);

// `1080p` is a resolution, although `450p` is how a recognizer reads a price in rubles.
const SPECIFICATION_PATTERN = /^(?:(?:720|1080|1440|2160|4320)[pi]|[234]d)(?![.a-z])/i;

// Digits joined to other digits: 12/28/2026, 22:17, 555-0142.
const JOINED_PREFIX_PATTERN = /(?:\d[-/:]|[#№+©] ?|\d\) ?)$/;
const JOINED_SUFFIX_PATTERN = /^(?:[-/:]\d| \d\d[ -]\d\d(?![\d.,]))/;
const GROUPED_PATTERN = /^[1-9]\d{0,2}(?:[ .,'’]\d{3})+$/;
// A leading zero, a barcode, or a nine-digit phone number in groups.
const IDENTIFIER_PATTERN = /^(?:0\d+$|\d{8}|\d{3} \d{3} \d{3}$|\d+(?: \d{3}){3})/;
// Only punctuation, or a local currency: a short abbreviation, or words in another script.
const ISOLATED_SUFFIX_PATTERN =
  /^[^\da-zа-я]*(?:[a-zа-яà-ž]{1,3}(?:\.[a-zа-я]{1,2})?)?[^\da-zа-я]*(?:\/\D*)?$/;

/** Returns the evidence that a number with no currency beside it is a price, or null. */
export function findPriceEvidence(context: NumberContext): PriceEvidence | null {
  const { prefix, digits, suffix } = context;
  if (startsWithUnitOrMonth(suffix) || isInPeriod(context) || isIdentifier(context)) return null;
  if (hasCents(digits) || GROUPED_PATTERN.test(digits)) return 'format';
  if (PRICE_LABEL_PATTERN.test(prefix)) return 'label';
  return !/[\da-zа-я]/.test(prefix) && ISOLATED_SUFFIX_PATTERN.test(suffix) ? 'isolation' : null;
}

/** Returns whether the lowercase `prefix` introduces an offer's condition: "on orders over $50". */
export function isPurchaseThreshold(prefix: string): boolean {
  return THRESHOLD_LABEL_PATTERN.test(prefix);
}

/** Returns whether `text` starts with a video format such as `1080p` or `3D`. */
export function isSpecification(text: string): boolean {
  return SPECIFICATION_PATTERN.test(text);
}

export function isIdentifierLabel(prefix: string): boolean {
  return IDENTIFIER_LABEL_PATTERN.test(prefix);
}

/** Returns the separator before the last two of `digits`, if there is one. */
export function findCentsSeparator(digits: string): DecimalSeparator | undefined {
  const character = digits[digits.length - 3];
  return character === '.' || character === ',' ? character : undefined;
}

export function hasCents(digits: string): boolean {
  return findCentsSeparator(digits) !== undefined;
}

function isInPeriod({ prefix, digits, suffix }: NumberContext): boolean {
  if (!DAY_OR_HOUR_PATTERN.test(digits)) return false;
  const text = prefix + digits + suffix;
  return END_DATE_PATTERN.test(text) || RANGE_PATTERN.test(text);
}

function startsWithUnitOrMonth(suffix: string): boolean {
  const nextWord = NEXT_WORD_PATTERN.exec(suffix)?.[1];
  return nextWord !== undefined && (UNITS.has(nextWord) || MONTH_PATTERN.test(nextWord));
}

function isIdentifier({ prefix, digits, suffix }: NumberContext): boolean {
  if (IDENTIFIER_PATTERN.test(digits) || isIdentifierLabel(prefix)) return true;
  return (
    !hasCents(digits) && (JOINED_PREFIX_PATTERN.test(prefix) || JOINED_SUFFIX_PATTERN.test(suffix))
  );
}
