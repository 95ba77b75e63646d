import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { ListCard } from '../../../components/ListRow';
import { ScrollContent } from '../../../components/ScrollContent';
import { Skeleton } from '../../../components/Skeleton';
import { useAppNavigation } from '../../../providers/navigation';
import { useTheme } from '../../../providers/theme';
import type { LoadedPortfolio } from '../../../store/portfolioStore';
import { ChangeRows } from '../ChangeRows';
import { CostNotice } from '../CostNotice';
import { RefreshableList } from '../RefreshableList';
import { SectionHeading } from '../SectionHeading';
import { TotalNotices } from '../TotalNotices';
import { usePortfolioFigures } from '../usePortfolioFigures';
import { AllocationCard } from './AllocationCard';
import { HoldingRow, LockedHoldingRow } from './HoldingRow';
import { LockedCurrencyNotice } from './LockedCurrencyNotice';
import { PortfolioTotal } from './PortfolioTotal';
import { ValueChart } from './ValueChart';
import { type HoldingListItem, useHoldingListItems } from './useHoldingListItems';

export function PortfolioDetail({ portfolio }: { portfolio: LoadedPortfolio }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useAppNavigation();
  const figures = usePortfolioFigures(portfolio.ledgers, portfolio.displayCurrency);
  const items = useHoldingListItems(figures);
  const hasFigures = figures.ledgers.length > 0;

  function renderItem({ item }: { item: HoldingListItem }): ReactElement {
    if (item.type === 'heading') {
      return <SectionHeading title={t(`portfolios.detail.sections.${item.key}`)} />;
    }
    const openAsset = (): void =>
      navigation.navigate('AssetDetail', { portfolioId: portfolio.id, assetCode: item.key });
    return item.type === 'holding' ? (
      <HoldingRow holding={item.holding} valuation={figures.valuation} onPress={openAsset} />
    ) : (
      <LockedHoldingRow ledger={item.ledger} onUnlock={openAsset} />
    );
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
          <TotalNotices figures={figures} />
          <LockedCurrencyNotice currencyCode={portfolio.displayCurrency} />
          <CostNotice figures={figures} />
          {hasFigures && <ValueChart figures={figures} />}
          {figures.holdings ? (
            <AllocationCard holdings={figures.holdings} />
          ) : (
            <Skeleton style={tw`h-30 rounded-card`} />
          )}
        </View>
      }
      ListFooterComponent={
        hasFigures ? (
          <ListCard>
            <ChangeRows figures={figures} />
          </ListCard>
        ) : null
      }
      ListFooterComponentStyle={tw`pt-3`}
    />
  );
}
