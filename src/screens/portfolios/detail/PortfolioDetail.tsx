import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/ScrollContent';
import { isHeld } from '../../../domain/portfolio/ledger';
import { useAppNavigation } from '../../../providers/navigation';
import { useTheme } from '../../../providers/theme';
import type { LoadedPortfolio } from '../../../store/portfolioStore';
import { CostNotice } from '../CostNotice';
import { ExclusionNotices } from '../ExclusionNotices';
import { RateNotice } from '../RateNotice';
import { RefreshableList } from '../RefreshableList';
import { SectionHeading } from '../SectionHeading';
import { usePortfolioFigures } from '../usePortfolioFigures';
import { AllocationCard } from './AllocationCard';
import { HoldingRow, LockedHoldingRow, SoldHoldingRow } from './HoldingRow';
import { LockedCurrencyNotice } from './LockedCurrencyNotice';
import { PortfolioTotal } from './PortfolioTotal';
import { ValueChart } from './ValueChart';
import { type HoldingListItem, useHoldingListItems } from './useHoldingListItems';

interface PortfolioDetailProps {
  portfolio: LoadedPortfolio;
  /** Omits the rate notice, which the list already shows. */
  isBesideList?: boolean;
}

export function PortfolioDetail({
  portfolio,
  isBesideList = false,
}: PortfolioDetailProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useAppNavigation();
  const figures = usePortfolioFigures(portfolio.ledgers, portfolio.displayCurrency);
  const items = useHoldingListItems(figures);

  function renderItem({ item }: { item: HoldingListItem }): ReactElement {
    if (item.type === 'heading') {
      return <SectionHeading title={t(`portfolios.detail.sections.${item.key}`)} />;
    }
    const openAsset = (): void =>
      navigation.navigate('AssetDetail', { portfolioId: portfolio.id, assetCode: item.key });
    if (item.type === 'locked')
      return <LockedHoldingRow ledger={item.ledger} onUnlock={openAsset} />;
    const Row = isHeld(item.holding) ? HoldingRow : SoldHoldingRow;
    return <Row holding={item.holding} valuation={figures.valuation} onPress={openAsset} />;
  }

  if (portfolio.purchases.length === 0) {
    return (
      <ScrollContent contentContainerStyle={tw`max-w-full pt-0`}>
        <PortfolioTotal portfolio={portfolio} figures={figures} />
        <EmptyState
          illustration="wallet"
          hasAssetIcons
          title={t('portfolios.detail.empty.title')}
          message={t('portfolios.detail.empty.message')}
        />
      </ScrollContent>
    );
  }

  return (
    <RefreshableList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={tw`gap-3`}>
          <PortfolioTotal portfolio={portfolio} figures={figures} />
          {!isBesideList && <RateNotice figures={figures} />}
          <ExclusionNotices figures={figures} />
          <LockedCurrencyNotice currencyCode={portfolio.displayCurrency} />
          <CostNotice figures={figures} />
          {figures.ledgers.length > 0 && <ValueChart figures={figures} />}
          <AllocationCard positions={figures.positions} isLoading={figures.holdings === null} />
        </View>
      }
      ListEmptyComponent={
        <View style={tw`pt-10`}>
          <EmptyState
            illustration="lock-closed"
            title={t('portfolios.detail.allLocked')}
            message={t('portfolios.asset.locked.message')}
          />
        </View>
      }
    />
  );
}
