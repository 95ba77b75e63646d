import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../providers/theme';
import type { ColorName } from '../../theme/colors';
import { ROW_GROUP_NAMES, type RowGroup, type RowGroupName } from './rowGroups';

/** Multiplied by the font scale, so that large text wraps the tiles instead of their words. */
const MIN_TILE_WIDTH = 88;
const COUNT_COLORS: Record<RowGroupName, ColorName> = {
  ready: 'gain',
  alreadySaved: 'text',
  rejected: 'loss',
};

interface RowCountTilesProps {
  groups: Record<RowGroupName, RowGroup>;
  onSelect(name: RowGroupName): void;
}

export function RowCountTiles({ groups, onSelect }: RowCountTilesProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {ROW_GROUP_NAMES.map((name) => (
        <RowCountTile
          key={name}
          name={name}
          rowCount={groups[name].rowCount}
          onPress={() => onSelect(name)}
        />
      ))}
    </View>
  );
}

interface RowCountTileProps {
  name: RowGroupName;
  rowCount: number;
  onPress(): void;
}

function RowCountTile({ name, rowCount, onPress }: RowCountTileProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const style = tw.style('grow rounded-card bg-surfaceMuted py-2.5 pl-2.5 pr-1', { flexBasis });
  const label = t(`importExport.preview.groups.${name}`);
  const content = (
    <>
      <AmountText variant="heading" color={rowCount > 0 ? COUNT_COLORS[name] : 'textSecondary'}>
        {String(rowCount)}
      </AmountText>
      <Text variant="detail" color="textSecondary">
        {label}
      </Text>
    </>
  );

  return rowCount > 0 ? (
    <Touchable aria-label={`${label}: ${rowCount}`} style={style} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}
