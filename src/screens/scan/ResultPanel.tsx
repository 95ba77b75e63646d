import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBackButton } from '../../components/useBackButton';
import { useStoreActions } from '../../providers/stores';
import { useTheme } from '../../providers/theme';
import { AlternativePrices } from './AlternativePrices';
import { ConvertedPrice } from './ConvertedPrice';
import { PriceFields } from './PriceFields';
import type { PriceSelection } from './PriceSelection';
import { ResultActions } from './ResultActions';
import { TargetCurrencyButton } from './TargetCurrencyButton';
import { usePriceEditor } from './usePriceEditor';
import { useTargetCode } from './useTargetCode';

export function ResultPanel(selection: PriceSelection): ReactNode {
  const { tw } = useTheme();
  const { resetScan } = useStoreActions('scan');
  const editor = usePriceEditor(selection.selectedCandidate);
  const targetCode = useTargetCode(editor.currencyCode);
  const conversion = { amount: editor.amount, sourceCode: editor.currencyCode, targetCode };
  useBackButton(resetScan);

  return (
    <>
      <View style={tw`gap-0.5`}>
        <PriceFields editor={editor} />
        <View style={tw`flex-row gap-4`}>
          <TargetCurrencyButton code={targetCode} />
          <AlternativePrices {...selection} />
        </View>
        <ConvertedPrice {...conversion} />
      </View>
      <ResultActions {...conversion} />
    </>
  );
}
