import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { MIN_ROW_COUNT } from '../../domain/converter/converterRows';
import { UNAVAILABLE_TEXT } from '../../domain/money/formatAmount';
import { useFormatter } from '../../providers/formatter';
import { useSetting } from '../../providers/selectors';
import { useStoreActions, useStoreState } from '../../providers/stores';
import { useConverterRates } from '../costTools/ConverterRatesProvider';
import { useOpenCostTool } from '../costTools/CostToolSheets';
import type { ConverterRow } from './useConversion';
import { useRowClipboard } from './useRowClipboard';
import { useSourcePair } from './useSourcePair';

export function RowMenuSheet({ row, onClose }: { row: ConverterRow; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatAssetName } = useFormatter();
  const { copyAmount, pasteAmount } = useRowClipboard(row);
  const { moveRow, removeRow } = useStoreActions('converter');
  const rowCodes = useStoreState('converter', (state) => state.converter.rowCodes);
  const isList = useSetting('layout') === 'modern';
  const isEditable = row.state === 'source' || row.state === 'target';
  const hasAmount = isEditable && row.amountText !== UNAVAILABLE_TEXT;
  const index = rowCodes.indexOf(row.code);
  const { rates } = useConverterRates();
  const openCostTool = useOpenCostTool();
  const pair = useSourcePair(row.state === 'source' ? rowCodes : [row.code]);

  return (
    <MenuSheet
      title={formatAssetName(row.code)}
      onClose={onClose}
      items={[
        pair !== null && {
          icon: 'analytics-outline',
          title: t('costTools.pair.open'),
          onPress: () => openCostTool({ kind: 'pair', pair }),
        },
        pair !== null && {
          icon: 'storefront-outline',
          title: t('costTools.offer.open'),
          onPress: () => openCostTool({ kind: 'customRate', pair }),
        },
        hasAmount && { icon: 'copy-outline', title: t('converter.row.copy'), onPress: copyAmount },
        isEditable && {
          icon: 'clipboard-outline',
          title: t('converter.row.paste'),
          onPress: pasteAmount,
        },
        isList &&
          index > 0 && {
            icon: 'arrow-up',
            title: t('converter.row.moveUp'),
            onPress: () => moveRow(row.code, index - 1),
          },
        isList &&
          index < rowCodes.length - 1 && {
            icon: 'arrow-down',
            title: t('converter.row.moveDown'),
            onPress: () => moveRow(row.code, index + 1),
          },
        isList &&
          rowCodes.length > MIN_ROW_COUNT && {
            icon: 'remove-circle-outline',
            title: t('converter.row.remove'),
            isDestructive: true,
            onPress: () => removeRow(row.code, rates),
          },
      ]}
    />
  );
}
