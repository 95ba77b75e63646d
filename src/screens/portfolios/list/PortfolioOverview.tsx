import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../../providers/theme';
import { useIsLargeText } from '../../../providers/useIsLargeText';
import type { LoadedPortfolio } from '../../../store/portfolioStore';
import { ExclusionNotices } from '../ExclusionNotices';
import { RateNotice } from '../RateNotice';
import { RefreshableList } from '../RefreshableList';
import { DetailPane } from '../detail/DetailPane';
import { CombinedTotal } from './CombinedTotal';
import { PortfolioCard } from './PortfolioCard';
import { PortfoliosHero } from './PortfoliosHero';
import { useCombinedFigures } from './useCombinedFigures';

interface PortfolioOverviewProps {
  portfolios: readonly LoadedPortfolio[];
  /** The portfolio shown beside the list in the wide layout. */
  selectedPortfolio?: LoadedPortfolio;
  onOpen(portfolioId: string): void;
  onAdd(): void;
}

export function PortfolioOverview({
  portfolios,
  selectedPortfolio,
  onOpen,
  onAdd,
}: PortfolioOverviewProps): ReactNode {
  const { tw } = useTheme();
  const figures = useCombinedFigures(portfolios);
  const isLargeText = useIsLargeText();
  // The hero does not scroll, and with large text the total would take half of the screen.
  const isTotalInHero = !selectedPortfolio && !isLargeText;

  return (
    <>
      <PortfoliosHero hasPortfolios onAdd={onAdd}>
        {isTotalInHero && <CombinedTotal figures={figures} style={tw`px-4 pb-4`} />}
      </PortfoliosHero>
      <View style={tw`flex-1 flex-row`}>
        <View style={selectedPortfolio ? tw`w-[45%] max-w-96` : tw`flex-1`}>
          <RefreshableList
            data={portfolios}
            keyExtractor={({ id }) => id}
            ListHeaderComponent={
              <View style={tw`gap-3`}>
                {/* The gap after this spacer applies only if something follows it. */}
                <View style={tw`h-1`} />
                {!isTotalInHero && (
                  <CombinedTotal figures={figures} style={tw`rounded-card bg-brand p-4`} />
                )}
                <RateNotice figures={figures} />
                <ExclusionNotices figures={figures} />
              </View>
            }
            renderItem={({ item }) => (
              <PortfolioCard
                portfolio={item}
                valuation={figures.valuation}
                isSelected={item === selectedPortfolio}
                onPress={() => onOpen(item.id)}
              />
            )}
          />
        </View>
        {selectedPortfolio && (
          <DetailPane key={selectedPortfolio.id} portfolio={selectedPortfolio} />
        )}
      </View>
    </>
  );
}
