import type { Price } from './findPrices';
import { createKeywordPattern } from './keywordPattern';
import type { PriceEvidence } from './priceEvidence';

const EVIDENCE_FACTORS: Record<PriceEvidence, number> = {
  currency: 1,
  format: 0.9,
  label: 0.85,
  isolation: 0.75,
};
/** Applies to an old price, a saving and a unit price. */
const SECONDARY_PRICE_FACTOR = 0.45;

const MEASURE = '(\\d+_)?(kg|kilo|g|lb|oz|l|lt|litro|litre|liter|ml|кг|г|л|мл)>';
const SECONDARY_LABEL_PATTERN = createKeywordPattern(
  `was reg(ular)?(_price)? (old|list|original|unit|retail)_price msrp rrp
   antes anterior normal unitario (per|por|за)_${MEASURE}
   старая_цена обычная_цена было без_карты без_скидки`,
  '[ .:-]*$',
);
const SAVING_LABEL_PATTERN = createKeywordPattern(
  'save savings? discount ahorr[aoe]s? descuento скидка выгода экономия',
  '[ .:-]*$',
);
const SECONDARY_SUFFIX_PATTERN = createKeywordPattern(
  `off> de_descuento (per|por|el|за)_${MEASURE}`,
);

/** Returns the ranking weight of `price` on a tag, where the largest print is the price to pay. */
export function weighTagPrice({ box, evidence, label, isLabelAbove, suffix }: Price): number {
  const isSecondary =
    SECONDARY_LABEL_PATTERN.test(label) ||
    // Above a price, such a word is a banner.
    (!isLabelAbove && SAVING_LABEL_PATTERN.test(label)) ||
    suffix.replace('/', 'per ').trim().search(SECONDARY_SUFFIX_PATTERN) === 0;
  return box.height * EVIDENCE_FACTORS[evidence] * (isSecondary ? SECONDARY_PRICE_FACTOR : 1);
}
