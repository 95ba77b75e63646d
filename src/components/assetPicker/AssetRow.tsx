import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { canUseAsset } from '../../domain/entitlement/tier';
import { useFormatter } from '../../providers/formatter';
import { useTier } from '../../providers/selectors';
import { useTheme } from '../../providers/theme';
import { AssetIcon } from '../AssetIcon';
import { PremiumBadge } from '../Badge';
import { RadioIndicator } from '../RadioIndicator';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface AssetRowProps {
  code: string;
  isSelected: boolean;
  onSelect(code: string): void;
}

export const AssetRow = memo(function AssetRow({
  code,
  isSelected,
  onSelect,
}: AssetRowProps): ReactNode {
  const { tw } = useTheme();
  const { formatAssetName } = useFormatter();
  const isLocked = !canUseAsset(useTier(), code);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={tw`flex-row items-center gap-3 py-2`}
      onPress={() => onSelect(code)}
    >
      <AssetIcon code={code} />
      <View style={tw`flex-1`}>
        <Text variant="bodyStrong">{code}</Text>
        <Text variant="detail" color="textSecondary">
          {formatAssetName(code)}
        </Text>
      </View>
      {isLocked ? <PremiumBadge /> : <RadioIndicator isSelected={isSelected} />}
    </Touchable>
  );
});
