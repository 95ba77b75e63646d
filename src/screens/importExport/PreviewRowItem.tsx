import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AssetIcon } from '../../components/AssetIcon';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { FileFormat, ImportRow, RejectedRow } from '../../domain/importExport/importTypes';
import { useFormatter } from '../../providers/formatter';
import { useTheme } from '../../providers/theme';
import { useIsLargeText } from '../../providers/useIsLargeText';
import { describeRejectedRow } from './errorText';
import type { PreviewRow } from './rowGroups';

/** With more characters on one line, a quantity and a price shrink below a legible size. */
const MAX_LINE_LENGTH = 28;
/** The width of a quantity's character relative to a price's. */
const QUANTITY_WIDTH_RATIO = 1.2;

export function PreviewRowItem({
  row,
  format,
}: {
  row: PreviewRow;
  format: FileFormat;
}): ReactNode {
  const { tw } = useTheme();
  return (
    <View accessible style={tw`flex-row items-center gap-3 py-2.5`}>
      {'cause' in row ? (
        <RejectedRowContent row={row} format={format} />
      ) : (
        <ValidRowContent row={row} />
      )}
    </View>
  );
}

function RejectedRowContent({ row, format }: { row: RejectedRow; format: FileFormat }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { title, message } = describeRejectedRow(row, format, t, useFormatter());
  return (
    <>
      <View style={tw`w-7 items-center`}>
        <Icon name="alert-circle" color="loss" />
      </View>
      <View style={tw`flex-1`}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="detail" color="textSecondary">
          {message}
        </Text>
      </View>
    </>
  );
}

function ValidRowContent({ row }: { row: ImportRow }): ReactNode {
  const { tw } = useTheme();
  const { formatDate } = useFormatter();
  return (
    <>
      <AssetIcon code={row.assetCode} size={28} />
      <View style={tw`flex-1`}>
        <QuantityAndPrice row={row} />
        <Text variant="detail" color="textSecondary">
          {`${formatDate(row.date)} · ${row.portfolioName}`}
        </Text>
      </View>
    </>
  );
}

function QuantityAndPrice({ row }: { row: ImportRow }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatQuantity, formatUnitPrice } = useFormatter();
  const quantity = `${formatQuantity(row.quantity)} ${row.assetCode}`;
  const price = t('importExport.preview.unitPrice', {
    price: formatUnitPrice(row.unitPrice, row.priceCurrency),
  });
  const isOneLine = !useIsLargeText() && quantity.length + price.length <= MAX_LINE_LENGTH;

  return (
    <View style={isOneLine && tw`flex-row items-center gap-2`}>
      <AmountText
        variant="bodyStrong"
        style={isOneLine && { flex: quantity.length * QUANTITY_WIDTH_RATIO }}
      >
        {quantity}
      </AmountText>
      <AmountText
        variant="detail"
        color="textSecondary"
        align={isOneLine ? 'right' : 'left'}
        style={isOneLine && { flex: price.length }}
      >
        {price}
      </AmountText>
    </View>
  );
}
