import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../providers/theme';
import { useConverterRates } from '../costTools/ConverterRatesProvider';
import { CardFeeChip, PastDateChip } from '../costTools/HeroChips';
import { RateAge } from './RateAge';

/** The hero's last line: which rates are in use, and the card fee. */
export function RateBar({ assetCodes }: { assetCodes: readonly string[] }): ReactNode {
  const { tw } = useTheme();
  const { past } = useConverterRates();
  return (
    <View style={tw`flex-row items-center justify-between gap-2 px-4 pb-1`}>
      {past ? <PastDateChip date={past.date} /> : <RateAge assetCodes={assetCodes} />}
      <CardFeeChip />
    </View>
  );
}
