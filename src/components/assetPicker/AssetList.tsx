import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../providers/theme';
import { EmptyState } from '../EmptyState';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';
import { AssetRow } from './AssetRow';
import { SearchField } from './SearchField';
import { type AssetListItem, type KindFilter, useAssetListItems } from './useAssetListItems';

const KIND_FILTERS: KindFilter[] = ['all', 'fiat', 'crypto'];

export interface AssetListProps {
  selectedCodes: readonly string[];
  /** Also lists assets that no longer receive rates, for records of the past. */
  includesDelisted?: boolean;
  onSelect(code: string): void;
}

export function AssetList({
  selectedCodes,
  includesDelisted = false,
  onSelect,
}: AssetListProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<KindFilter>('all');
  const items = useAssetListItems(query, kind, includesDelisted);

  function renderItem({ item }: { item: AssetListItem }): ReactElement {
    if (item.type === 'asset') {
      return (
        <AssetRow
          code={item.key}
          isSelected={selectedCodes.includes(item.key)}
          onSelect={onSelect}
        />
      );
    }
    return (
      <Text role="heading" variant="label" color="textSecondary" style={tw`pb-1 pt-2`}>
        {t(`common.picker.sections.${item.key}`)}
      </Text>
    );
  }

  return (
    <>
      <View style={tw`gap-3 px-4 pb-2`}>
        <SearchField query={query} onChange={setQuery} />
        <SegmentedControl
          label={t('common.picker.kindLabel')}
          options={KIND_FILTERS.map((value) => ({
            value,
            label: t(`common.picker.kinds.${value}`),
          }))}
          value={kind}
          onChange={setKind}
        />
      </View>
      <BottomSheetFlatList
        data={items}
        renderItem={renderItem}
        initialNumToRender={14}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw.style('px-4', { paddingBottom: insets.bottom + 16 })}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title={t('common.picker.empty.title')}
            message={t('common.picker.empty.message')}
          />
        }
      />
    </>
  );
}
