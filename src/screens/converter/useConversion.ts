import { useMemo } from 'react';
import { useAnnouncement } from '../../components/useAnnouncement';
import { createConversionFormatter } from '../../domain/converter/conversionFormatter';
import { canUseAsset } from '../../domain/entitlement/tier';
import { useFormatter } from '../../providers/formatter';
import { useAssetLookup, useTier } from '../../providers/selectors';
import { useStoreState } from '../../providers/stores';
import { useCardFee } from '../../providers/useCardFee';
import { useConverterRates } from '../costTools/ConverterRatesProvider';
import { useAdjustmentNote } from '../costTools/useAdjustmentNote';

export interface ConverterRow {
  code: string;
  state: 'source' | 'target' | 'locked' | 'loading';
  /** Empty while the row is locked. */
  amountText: string;
  /** Empty except in the source row. */
  expressionText: string;
  /** Names the card fee and the past date that apply to a target row. */
  noteText: string;
}

/** Converts the input for the rows of `rowCodes`. The caller re-renders on every keystroke. */
export function useConversion(rowCodes: readonly string[]): {
  rows: ConverterRow[];
  isCapped: boolean;
} {
  const tier = useTier();
  const getAsset = useAssetLookup();
  const { rates, isLoading } = useConverterRates();
  const feeFactor = useCardFee()?.factor;
  const formatNote = useAdjustmentNote();
  const { numberFormat } = useFormatter();
  const { input, sourceCode } = useStoreState('converter', (state) => state.converter);

  const formatConversion = useMemo(() => {
    const targetCodes = rowCodes.filter((code) => code !== sourceCode && canUseAsset(tier, code));
    return createConversionFormatter({
      source: getAsset(sourceCode),
      targets: targetCodes.map(getAsset),
      ratesPerUsd: rates,
      numberFormat,
      feeFactor,
    });
  }, [rowCodes, sourceCode, tier, getAsset, rates, numberFormat, feeFactor]);
  const { amountTextByCode, expressionText, isCapped } = formatConversion(input);

  function getRowState(code: string): ConverterRow['state'] {
    if (code === sourceCode) return 'source';
    if (!canUseAsset(tier, code)) return 'locked';
    return isLoading ? 'loading' : 'target';
  }

  const rows = rowCodes.map((code) => ({
    code,
    state: getRowState(code),
    amountText: amountTextByCode[code] ?? '',
    expressionText: code === sourceCode ? expressionText : '',
    noteText: getRowState(code) === 'target' ? formatNote([sourceCode, code]) : '',
  }));
  const firstResult = rows.find((row) => row.state === 'target');
  useAnnouncement(firstResult && `${firstResult.amountText} ${firstResult.code}`);
  return { rows, isCapped };
}
