import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { DonutChart } from '../../../components/charts/DonutChart';
import {
  type AllocationShare,
  calculateAllocation,
} from '../../../domain/portfolio/calculateAllocation';
import type { Position } from '../../../domain/portfolio/calculatePositions';
import { useFormatter } from '../../../providers/formatter';
import { useTheme } from '../../../providers/theme';
import { useIsLargeText } from '../../../providers/useIsLargeText';
import { SERIES_COLORS } from '../../../theme/colors';

const DONUT_SIZE = 92;

interface AllocationCardProps {
  positions: readonly Position[];
  /** Shows a skeleton for the donut, so that the screen's first frame does not load Victory. */
  isLoading: boolean;
}

function getShareColor({ assetCodes }: AllocationShare, index: number): string {
  return SERIES_COLORS[assetCodes.length > 1 ? SERIES_COLORS.length - 1 : index]!;
}

export const AllocationCard = memo(function AllocationCard({
  positions,
  isLoading,
}: AllocationCardProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatAssetName, formatPercent } = useFormatter();
  const isLargeText = useIsLargeText();
  const { shares, percentageDecimals } = calculateAllocation(positions);
  if (shares.length === 0) return null;

  const colors = shares.map(getShareColor);
  return (
    <Card style={tw.style('items-center gap-5 py-3', !isLargeText && 'flex-row')}>
      {isLoading ? (
        <Skeleton style={tw`size-[${DONUT_SIZE}px] rounded-full`} />
      ) : (
        <DonutChart
          values={shares.map(({ value }) => value.toNumber())}
          colors={colors}
          size={DONUT_SIZE}
        />
      )}
      <View
        role="list"
        aria-label={t('portfolios.detail.allocation')}
        style={tw.style('gap-1.5', isLargeText ? 'self-stretch' : 'flex-1')}
      >
        {shares.map(({ assetCodes, percentage }, index) => (
          <View
            key={assetCodes[0]}
            accessible
            role="listitem"
            style={tw`flex-row items-center gap-2`}
          >
            <View style={[tw`size-2.5 rounded-[3px]`, { backgroundColor: colors[index] }]} />
            <Text variant="detail" style={tw`flex-1`}>
              {assetCodes.length > 1
                ? t('portfolios.detail.otherShare', { count: assetCodes.length })
                : formatAssetName(assetCodes[0]!)}
            </Text>
            <Text variant="label">{formatPercent(percentage, percentageDecimals)}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
});
