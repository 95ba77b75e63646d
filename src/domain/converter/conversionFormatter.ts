import type { Asset } from '../assets/asset';
import { evaluateToFraction } from '../expression/evaluateExpression';
import {
  isNumberToken,
  isOperandExpected,
  isOperator,
  tokenizeExpression,
} from '../expression/tokenizeExpression';
import type { Decimal } from '../money/decimal';
import { formatAmount, UNAVAILABLE_TEXT } from '../money/formatAmount';
import { Fraction } from '../money/fraction';
import { applySeparators, type NumberFormat } from '../money/numberFormat';
import { convertAmount } from '../rates/convertAmount';
import type { RatesPerUsd } from '../rates/rateSnapshot';
import { type AmountInput, getExpression } from './amountInput';

const EMPTY_AMOUNT = Fraction.fromText('0');

export interface ConversionOptions {
  source: Asset;
  targets: readonly Asset[];
  ratesPerUsd: RatesPerUsd;
  numberFormat: NumberFormat;
  /** Multiplies every target amount. */
  feeFactor?: Decimal;
}

export interface FormattedConversion {
  /** Empty unless the input is more than one number. */
  expressionText: string;
  amountTextByCode: Record<string, string>;
  isCapped: boolean;
}

/** Returns the function run on each keystroke: it evaluates, converts and formats every row. */
export function createConversionFormatter(
  options: ConversionOptions,
): (input: AmountInput) => FormattedConversion {
  const { source, targets, ratesPerUsd, numberFormat, feeFactor } = options;
  const assets = [source, ...targets];
  const rates: Record<string, Fraction> = {};
  for (const { code } of assets) {
    // With the fee in the targets' rates, a keystroke does no extra work for it.
    const hasFee = feeFactor !== undefined && code !== source.code;
    const rate = hasFee ? ratesPerUsd[code]?.times(feeFactor) : ratesPerUsd[code];
    if (rate) rates[code] = Fraction.fromDecimal(rate);
  }

  return (input) => {
    const evaluation = evaluateToFraction(getExpression(input));
    const isCapped = evaluation.kind === 'value' && evaluation.isCapped;
    let amount = evaluation.kind === 'value' ? evaluation.value : null;
    if (evaluation.kind === 'empty') amount = EMPTY_AMOUNT;

    const amountTextByCode: Record<string, string> = {};
    for (const asset of assets) {
      const value = amount && convertAmount(amount, source.code, asset.code, rates);
      amountTextByCode[asset.code] = value
        ? formatAmount(value, asset, numberFormat)
        : UNAVAILABLE_TEXT;
    }

    // A single typed number displays as typed, so `1.` and `1.50` keep their last character.
    const typedNumber = input.typedText || '0';
    const isTypedNumber = input.carriedValue === '' && isNumberToken(typedNumber) && !isCapped;
    if (isTypedNumber) amountTextByCode[source.code] = applySeparators(typedNumber, numberFormat);

    const hasExpression = !isTypedNumber && input.typedText !== '';
    const expressionText = hasExpression ? formatExpression(input, source, numberFormat) : '';
    return { expressionText, amountTextByCode, isCapped };
  };
}

function formatExpression(input: AmountInput, source: Asset, numberFormat: NumberFormat): string {
  const { carriedValue, typedText } = input;
  let text = carriedValue && formatAmount(Fraction.fromText(carriedValue), source, numberFormat);
  let isAfterOperand = carriedValue !== '';
  for (const token of tokenizeExpression(typedText)) {
    text +=
      isAfterOperand && isOperator(token) ? ` ${token} ` : applySeparators(token, numberFormat);
    isAfterOperand = !isOperandExpected(token);
  }
  return text.trimEnd();
}
