import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Sheet } from '../../components/sheets/Sheet';
import type { FileFormat } from '../../domain/importExport/importTypes';
import { useTheme } from '../../providers/theme';
import { Divider } from './Divider';
import { LockedRowsBanner } from './LockedRowsBanner';
import { PreviewRowItem } from './PreviewRowItem';
import type { PreviewRow, RowGroup, RowGroupName } from './rowGroups';

interface RowListSheetProps {
  name: RowGroupName;
  group: RowGroup;
  format: FileFormat;
  onClose(): void;
}

export function RowListSheet({ name, group, format, onClose }: RowListSheetProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Sheet size="full" title={t(`importExport.preview.groups.${name}`)} onClose={onClose}>
      <BottomSheetFlatList
        data={group.visibleRows}
        keyExtractor={(row: PreviewRow) => String(row.rowNumber)}
        renderItem={({ item }: { item: PreviewRow }) => (
          <PreviewRowItem row={item} format={format} />
        )}
        initialNumToRender={14}
        windowSize={7}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={<LockedRowsBanner count={group.rowCount - group.visibleRows.length} />}
        contentContainerStyle={tw.style('px-4', { paddingBottom: insets.bottom + 16 })}
      />
    </Sheet>
  );
}
