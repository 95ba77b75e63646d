import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBackButton } from '../../components/useBackButton';
import { useStoreActions } from '../../providers/stores';
import { useTheme } from '../../providers/theme';
import { useIsLargeText } from '../../providers/useIsLargeText';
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
  const isRow = !useIsLargeText();
  const { resetScan } = useStoreActions('scan');
  const editor = usePriceEditor(selection.selectedCandidate);
  const targetCode = useTargetCode(editor.currencyCode);
  const conversion = { amount: editor.amount, sourceCode: editor.currencyCode, targetCode };
  useBackButton(resetScan);

  return (
    <>
      <View style={tw`gap-0.5`}>
        <PriceFields editor={editor} />
        <View style={isRow ? tw`flex-row gap-4` : tw`mt-2 flex-col-reverse`}>
          <TargetCurrencyButton code={targetCode} />
          <View style={isRow && tw`flex-1`}>
            <AlternativePrices {...selection} />
          </View>
        </View>
        <ConvertedPrice {...conversion} />
      </View>
      <ResultActions {...conversion} />
    </>
  );
}
