import { useState } from 'react';
import { getExpression } from '../../domain/converter/amountInput';
import { type CurrencyPair, invertPair, orientPair } from '../../domain/costTools/currencyPair';
import { compareOffer, type OfferComparison } from '../../domain/costTools/customRate';
import { evaluateExpression } from '../../domain/expression/evaluateExpression';
import type { Decimal } from '../../domain/money/decimal';
import { formatFieldText } from '../../domain/money/fieldText';
import { getDisplayDecimals } from '../../domain/money/formatAmount';
import { parsePositiveAmount } from '../../domain/money/parseAmount';
import { getPairRate } from '../../domain/rates/convertAmount';
import { useFormatter } from '../../providers/formatter';
import { useAssetLookup, useRatesPerUsd } from '../../providers/selectors';
import { useStoreState } from '../../providers/stores';

interface ExchangeOfferForm {
  amountText: string;
  rateText: string;
  exchangePair: CurrencyPair;
  ratePair: CurrencyPair;
  /** In the direction of `ratePair`. */
  marketRate: Decimal | null;
  /** Null until both fields are valid. */
  comparison: OfferComparison | null;
  setAmountText(text: string): void;
  setRateText(text: string): void;
  invertExchange(): void;
  invertRate(): void;
}

/** The state of the custom rate form, which starts with the converter's amount. */
export function useExchangeOffer(initialPair: CurrencyPair): ExchangeOfferForm {
  const ratesPerUsd = useRatesPerUsd();
  const [amountText, setAmountText] = useState(useSourceAmountText());
  const [rateText, setRateText] = useState('');
  const [exchangePair, setExchangePair] = useState(initialPair);
  const [ratePair, setRatePair] = useState(() => orientPair(initialPair, ratesPerUsd));
  const amount = parsePositiveAmount(amountText);
  const rate = parsePositiveAmount(rateText);

  return {
    amountText,
    rateText,
    exchangePair,
    ratePair,
    marketRate: getPairRate(...ratePair, ratesPerUsd),
    comparison:
      amount && rate && compareOffer({ amount, exchangePair, rate, ratePair }, ratesPerUsd),
    setAmountText,
    setRateText,
    invertExchange: () => setExchangePair(invertPair),
    invertRate: () => setRatePair(invertPair),
  };
}

function useSourceAmountText(): string {
  const getAsset = useAssetLookup();
  const { numberFormat } = useFormatter();
  const { input, sourceCode } = useStoreState('converter', (state) => state.converter);
  const evaluation = evaluateExpression(getExpression(input));
  if (evaluation.kind !== 'value') return '';

  const amount = evaluation.value.decimalPlaces(
    getDisplayDecimals(getAsset(sourceCode), numberFormat),
  );
  return amount.isGreaterThan(0) ? formatFieldText(amount, numberFormat) : '';
}
