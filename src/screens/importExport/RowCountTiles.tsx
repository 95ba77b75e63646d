import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../providers/theme';
import { useIsLargeText } from '../../providers/useIsLargeText';
import type { ColorName } from '../../theme/colors';
import { ROW_GROUP_NAMES, type RowGroup, type RowGroupName } from './rowGroups';

const COUNT_COLORS: Record<RowGroupName, ColorName> = {
  ready: 'gain',
  alreadySaved: 'text',
  rejected: 'loss',
};

interface RowCountTilesProps {
  groups: Record<RowGroupName, RowGroup>;
  onSelect(name: RowGroupName): void;
}

/** Three tiles side by side or, with large text, three rows. */
export function RowCountTiles({ groups, onSelect }: RowCountTilesProps): ReactNode {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View style={tw.style('gap-2', !isLargeText && 'flex-row')}>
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
  const isLargeText = useIsLargeText();
  const style = tw.style(
    'rounded-card bg-surfaceMuted',
    isLargeText ? 'flex-row-reverse items-center gap-3 px-4' : 'flex-1 py-2.5 pl-2.5 pr-1',
    // The longest label needs more than a third of a 360-point screen.
    name === 'alreadySaved' && 'min-w-28',
  );
  const label = t(`importExport.preview.groups.${name}`);
  const content = (
    <>
      <AmountText
        variant="heading"
        align={isLargeText ? 'right' : 'left'}
        style={isLargeText && tw`flex-1`}
        color={rowCount > 0 ? COUNT_COLORS[name] : 'textSecondary'}
      >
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
