import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../providers/theme';
import type { LoadedPortfolio } from '../../../store/portfolioStore';
import { CostNotice } from '../CostNotice';
import { ExclusionNotices } from '../ExclusionNotices';
import { RateNotice } from '../RateNotice';
import { RefreshableList } from '../RefreshableList';
import { SectionHeading } from '../SectionHeading';
import { usePortfolioFigures } from '../usePortfolioFigures';
import { HoldingCard } from './HoldingCard';
import { PriceHistory } from './PriceHistory';
import { PurchaseRow } from './PurchaseRow';

interface AssetDetailProps {
  portfolio: LoadedPortfolio;
  assetCode: string;
}

export function AssetDetail({ portfolio, assetCode }: AssetDetailProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  // There is no ledger once the asset's last purchase is deleted.
  const ledger = portfolio.ledgers.find((item) => item.assetCode === assetCode);
  const ledgers = useMemo(() => (ledger ? [ledger] : []), [ledger]);
  const purchases = useMemo(
    () => ledger?.entries.map(({ record }) => record).reverse() ?? [],
    [ledger],
  );
  const figures = usePortfolioFigures(ledgers, portfolio.displayCurrency);
  const hasPriceHistory = assetCode !== figures.valuation.context.currencyCode;

  return (
    <View style={tw`w-full max-w-content flex-1 self-center`}>
      <RefreshableList
        data={purchases}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PurchaseRow purchase={item} />}
        ListHeaderComponent={
          <>
            <View style={tw`gap-3`}>
              {hasPriceHistory && <PriceHistory assetCode={assetCode} figures={figures} />}
              <RateNotice figures={figures} />
              <ExclusionNotices figures={figures} />
              <CostNotice figures={figures} />
              {ledger && <HoldingCard ledger={ledger} figures={figures} />}
            </View>
            <SectionHeading title={t('portfolios.asset.history')} />
          </>
        }
        ListEmptyComponent={<Text color="textSecondary">{t('portfolios.detail.empty.title')}</Text>}
      />
    </View>
  );
}
