import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { listAlternatives } from '../../domain/scan/listAlternatives';
import { formatPriceField } from '../../domain/scan/priceField';
import { useFormatter } from '../../providers/formatter';
import { useTheme } from '../../providers/theme';
import type { PriceSelection } from './PriceSelection';

/** A scrolling row with the image's other prices. It extends to the edge of the panel. */
export function AlternativePrices({
  candidates,
  selectedCandidate,
  onSelect,
}: PriceSelection): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { numberFormat } = useFormatter();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw`-mr-4 grow-0`}
      contentContainerStyle={tw`grow justify-end gap-1.5 pr-4`}
    >
      {listAlternatives(candidates, selectedCandidate).map((candidate, index) => {
        const amount = formatPriceField(candidate.amount, numberFormat);
        const label = t('scan.result.alternative', { amount });
        return (
          <Touchable
            key={amount}
            aria-label={label}
            style={tw`justify-center`}
            onPress={() => onSelect(candidate)}
          >
            <View style={tw`items-center rounded-sheet bg-surfaceMuted px-3 py-1.5`}>
              <Text variant="label">{index === 0 ? label : amount}</Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
