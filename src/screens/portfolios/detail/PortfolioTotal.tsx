import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasSales, isHeld } from '../../../domain/portfolio/ledger';
import { useTheme } from '../../../providers/theme';
import type { LoadedPortfolio } from '../../../store/portfolioStore';
import { ChangeFigure } from '../ChangeFigure';
import { DailyChangeFigure } from '../DailyChangeFigure';
import { MoneyText } from '../MoneyText';
import { PortfolioMenuButton } from '../menu/PortfolioMenuButton';
import type { PortfolioFigures } from '../usePortfolioFigures';
import { UnrealizedProfit } from './UnrealizedProfit';

interface PortfolioTotalProps {
  portfolio: LoadedPortfolio;
  figures: PortfolioFigures;
}

/** The total, the profits and today's change, with the portfolio's menu. */
export function PortfolioTotal({ portfolio, figures }: PortfolioTotalProps): ReactNode {
  const { dailyChange, ledgers, profit, total, valuation } = figures;
  const { t } = useTranslation();
  const { tw } = useTheme();
  const hasHeldAssets = ledgers.some(isHeld);

  return (
    <View>
      <View style={tw`flex-row items-center gap-3`}>
        <MoneyText
          variant="display"
          value={total.value}
          currencyCode={valuation.context.currencyCode}
          style={tw`flex-1`}
        />
        <PortfolioMenuButton
          portfolio={portfolio}
          label={t('portfolios.options')}
          background="surfaceMuted"
        />
      </View>
      {hasHeldAssets && <UnrealizedProfit figures={figures} />}
      <View style={tw`flex-row flex-wrap gap-x-3 pt-1`}>
        {hasHeldAssets && (
          <DailyChangeFigure variant="caption" change={dailyChange} valuation={valuation} />
        )}
        {ledgers.some(hasSales) && (
          <ChangeFigure
            variant="caption"
            change={profit.realized && { amount: profit.realized, percentage: null }}
            valuation={valuation}
            suffix={t('portfolios.detail.realized')}
            unavailableText={t('portfolios.detail.realizedUnavailable')}
          />
        )}
      </View>
    </View>
  );
}
