import { useState } from 'react';
import type { Decimal } from '../../domain/money/decimal';
import { parsePositiveAmount } from '../../domain/money/parseAmount';
import { formatPriceField } from '../../domain/scan/priceField';
import type { ScanResult } from '../../domain/scan/scanResult';
import { useFormatter } from '../../providers/formatter';
import { useStoreActions, useStores } from '../../providers/stores';

export interface PriceEditor {
  amountText: string;
  /** Null while `amountText` is invalid. */
  amount: Decimal | null;
  currencyCode: string;
  /** True while a `$` without a code stands for USD only by default. */
  isDollarAssumed: boolean;
  setAmountText(text: string): void;
  /** Applies to every price of the image that was detected in the same currency. */
  correctCurrency(code: string): void;
}

/** Applies the user's corrections to `candidate`, the selected price of one scan. */
export function usePriceEditor(candidate: ScanResult): PriceEditor {
  const { converter } = useStores();
  const { numberFormat } = useFormatter();
  const { recordCurrencyCorrection } = useStoreActions('scan');
  const [defaultCode] = useState(() => converter.getState().converter.sourceCode);
  const [edit, setEdit] = useState<{ candidate: ScanResult; text: string }>();
  const [correctionByCode, setCorrectionByCode] = useState<Record<string, string>>({});

  const detectedCode = candidate.currencyCode ?? defaultCode;
  const amountText =
    edit?.candidate === candidate ? edit.text : formatPriceField(candidate.amount, numberFormat);
  return {
    amountText,
    amount: parsePositiveAmount(amountText),
    currencyCode: correctionByCode[detectedCode] ?? detectedCode,
    isDollarAssumed: candidate.isBareDollar && detectedCode === 'USD' && !correctionByCode.USD,
    setAmountText: (text) => setEdit({ candidate, text }),
    correctCurrency(code) {
      setCorrectionByCode((corrections) => ({ ...corrections, [detectedCode]: code }));
      recordCurrencyCorrection(candidate, code);
    },
  };
}
