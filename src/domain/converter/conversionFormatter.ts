import type { Asset } from '../assets/asset';
import { evaluateToFraction } from '../expression/evaluateExpression';
import {
  isNumberToken,
  isOperandExpected,
  isOperator,
  tokenizeExpression,
} from '../expression/tokenizeExpression';
import { type Decimal, ONE } from '../money/decimal';
import { formatAmount, UNAVAILABLE_TEXT } from '../money/formatAmount';
import { Fraction } from '../money/fraction';
import { applySeparators, type NumberFormat } from '../money/numberFormat';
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
  const { source, targets, numberFormat } = options;
  const targetRows = targets.map((asset) => ({ asset, rate: getExactRate(asset.code, options) }));

  return (input) => {
    const evaluation = evaluateToFraction(getExpression(input));
    const isCapped = evaluation.kind === 'value' && evaluation.isCapped;
    let amount = evaluation.kind === 'value' ? evaluation.value : null;
    if (evaluation.kind === 'empty') amount = EMPTY_AMOUNT;

    const amountTextByCode: Record<string, string> = {};
    for (const { asset, rate } of targetRows) {
      amountTextByCode[asset.code] =
        amount && rate ? formatAmount(amount.times(rate), asset, numberFormat) : UNAVAILABLE_TEXT;
    }

    // A single typed number displays as typed, so `1.` and `1.50` keep their last character.
    const typedNumber = input.typedText || '0';
    if (input.carriedValue === '' && isNumberToken(typedNumber) && !isCapped) {
      amountTextByCode[source.code] = applySeparators(typedNumber, numberFormat);
      return { expressionText: '', amountTextByCode, isCapped };
    }

    amountTextByCode[source.code] = amount
      ? formatAmount(amount, source, numberFormat)
      : UNAVAILABLE_TEXT;
    const expressionText = input.typedText && formatExpression(input, source, numberFormat);
    return { expressionText, amountTextByCode, isCapped };
  };
}

/** Returns the units of `targetCode` per source unit, with the fee, or null if a rate is missing. */
function getExactRate(
  targetCode: string,
  { source, ratesPerUsd, feeFactor = ONE }: ConversionOptions,
): Fraction | null {
  const sourceRate = ratesPerUsd[source.code];
  const targetRate = ratesPerUsd[targetCode];
  if (!sourceRate || !targetRate) return null;
  return Fraction.fromDecimal(targetRate.times(feeFactor)).div(Fraction.fromDecimal(sourceRate));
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
