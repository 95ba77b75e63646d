import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { Sparkline } from '../../../components/charts/Sparkline';
import { getHeldAssetCodes } from '../../../domain/portfolio/ledger';
import { summarizePortfolio } from '../../../domain/portfolio/summarizePortfolio';
import { partitionLedgers } from '../../../domain/portfolio/totals';
import { useTier } from '../../../providers/selectors';
import { useTheme } from '../../../providers/theme';
import { useIsLargeText } from '../../../providers/useIsLargeText';
import type { LoadedPortfolio } from '../../../store/portfolioStore';
import { DailyChangeFigure } from '../DailyChangeFigure';
import { MoneyText } from '../MoneyText';
import { PortfolioMenuButton } from '../menu/PortfolioMenuButton';
import { usePreviousCloseDate, type Valuation } from '../useValuation';

interface PortfolioCardProps {
  portfolio: LoadedPortfolio;
  valuation: Valuation;
  /** True for the portfolio in the detail pane. */
  isSelected: boolean;
  onPress(): void;
}

export function PortfolioCard({
  portfolio,
  valuation,
  isSelected,
  onPress,
}: PortfolioCardProps): ReactNode {
  const { context, status } = valuation;
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  const tier = useTier();
  const previousCloseDate = usePreviousCloseDate();
  const { total, dailyChange, sparklinePoints } = useMemo(() => {
    const { ledgers } = partitionLedgers(portfolio.ledgers, tier);
    return summarizePortfolio(ledgers, previousCloseDate, context);
  }, [portfolio.ledgers, tier, previousCloseDate, context]);
  const assetCount = getHeldAssetCodes(portfolio.ledgers).length;
  // The padding offsets the border width, so that selecting moves nothing.
  const outline = isSelected ? 'border-2 border-brand p-[15px]' : 'border border-border p-4';

  return (
    <View style={tw`mt-3`}>
      <Touchable
        accessibilityState={{ selected: isSelected }}
        style={tw`rounded-card bg-card ${outline}`}
        onPress={onPress}
      >
        <Text variant="bodyStrong" style={tw`pr-9`}>
          {portfolio.name}
        </Text>
        <View style={tw.style('gap-3', !isLargeText && 'flex-row items-end')}>
          <View style={!isLargeText && tw`flex-1`}>
            <Text variant="detail" color="textSecondary" style={tw`pb-1`}>
              {assetCount > 0
                ? t('portfolios.assetCount', { count: assetCount })
                : t('portfolios.noAssets')}
            </Text>
            <MoneyText value={total.value} currencyCode={context.currencyCode} />
            {assetCount > 0 && (
              <DailyChangeFigure isPercentageOnly change={dailyChange} valuation={valuation} />
            )}
          </View>
          {assetCount > 0 && (
            <View style={!isLargeText && tw`w-[44%]`}>
              <Sparkline
                points={sparklinePoints}
                isLoading={status === 'loading'}
                style={tw`h-12`}
              />
              <Text aria-hidden variant="caption" color="textSecondary" style={tw`text-right`}>
                {t('charts.ranges.1M.long')}
              </Text>
            </View>
          )}
        </View>
      </Touchable>
      {/* The key stops a recycled card from showing its open sheet for another portfolio. */}
      <PortfolioMenuButton
        key={portfolio.id}
        portfolio={portfolio}
        canReorder
        label={t('portfolios.optionsFor', { name: portfolio.name })}
        color="textSecondary"
        style={tw`absolute right-1.5 top-1.5`}
      />
    </View>
  );
}
