import { type ReactNode, useState } from 'react';
import type { CurrencyPair } from '../../domain/costTools/currencyPair';
import { createRequiredContext } from '../../providers/createRequiredContext';
import { CardFeeSheet } from './CardFeeSheet';
import { CustomRateSheet } from './CustomRateSheet';
import { PairSheet } from './PairSheet';

/** `pair` starts with the converter's source. */
type CostToolSheet = { kind: 'cardFee' } | { kind: 'pair' | 'customRate'; pair: CurrencyPair };

const [OpenSheetContext, useOpenCostTool] =
  createRequiredContext<(sheet: CostToolSheet) => void>('OpenSheetContext');

export { useOpenCostTool };

/** Lets `children` open one sheet at a time. The sheet stays open when the layout changes. */
export function CostToolSheets({ children }: { children: ReactNode }): ReactNode {
  const [sheet, setSheet] = useState<CostToolSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <OpenSheetContext value={setSheet}>
      {children}
      {sheet?.kind === 'cardFee' && <CardFeeSheet onClose={closeSheet} />}
      {sheet?.kind === 'customRate' && <CustomRateSheet pair={sheet.pair} onClose={closeSheet} />}
      {sheet?.kind === 'pair' && (
        <PairSheet
          pair={sheet.pair}
          onCheckRate={() => setSheet({ ...sheet, kind: 'customRate' })}
          onClose={closeSheet}
        />
      )}
    </OpenSheetContext>
  );
}
