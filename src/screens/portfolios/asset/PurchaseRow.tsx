import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { getPurchaseTotal } from '../../../domain/portfolio/cashFlow';
import { getTradeSide } from '../../../domain/portfolio/ledger';
import type { Purchase } from '../../../domain/portfolio/purchase';
import { useFormatter } from '../../../providers/formatter';
import { useAppNavigation } from '../../../providers/navigation';
import { useTheme } from '../../../providers/theme';
import { RecordRow } from '../RecordRow';
import { useFormatUnits } from '../useFormatUnits';

const SIDE_ICONS = {
  buy: { name: 'add', color: 'accent', background: 'accentBackground' },
  sell: { name: 'remove', color: 'text', background: 'surfaceMuted' },
} as const;

export function PurchaseRow({ purchase }: { purchase: Purchase }): ReactNode {
  const { id, portfolioId, priceCurrency } = purchase;
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDate, formatUnitPrice } = useFormatter();
  const formatUnits = useFormatUnits();
  const navigation = useAppNavigation();
  const side = getTradeSide(purchase);
  const { background, ...iconProps } = SIDE_ICONS[side];

  return (
    <RecordRow
      icon={
        <View style={tw`size-9 items-center justify-center rounded-full bg-${background}`}>
          <Icon size={20} {...iconProps} />
        </View>
      }
      title={formatUnits(purchase.quantity, purchase.assetCode)}
      amount={{ value: getPurchaseTotal(purchase), currencyCode: priceCurrency }}
      subtitle={t(`portfolios.asset.${side}`, { date: formatDate(purchase.date) })}
      subtitleFigure={
        <Text variant="detail" color="textSecondary">
          {t('portfolios.asset.atPrice', {
            price: formatUnitPrice(purchase.unitPrice, priceCurrency),
          })}
        </Text>
      }
      onPress={() => navigation.navigate('PurchaseEditor', { portfolioId, purchaseId: id })}
    >
      {!!purchase.note && (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {purchase.note}
        </Text>
      )}
    </RecordRow>
  );
}
