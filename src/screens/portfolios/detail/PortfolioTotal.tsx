import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { isHeld } from '../../../domain/portfolio/ledger';
import { calculateTotalProfit } from '../../../domain/portfolio/totals';
import { useTheme } from '../../../providers/theme';
import type { LoadedPortfolio } from '../../../store/portfolioStore';
import { ChangeFigure } from '../ChangeFigure';
import { MoneyText } from '../MoneyText';
import { PortfolioMenuButton } from '../menu/PortfolioMenuButton';
import type { PortfolioFigures } from '../usePortfolioFigures';

interface PortfolioTotalProps {
  portfolio: LoadedPortfolio;
  figures: PortfolioFigures;
}

/** The total and the unrealized profit, beside the portfolio's menu. */
export function PortfolioTotal({ portfolio, figures }: PortfolioTotalProps): ReactNode {
  const { holdings, ledgers, total, valuation } = figures;
  const { t } = useTranslation();
  const { tw } = useTheme();
  const profit = holdings && calculateTotalProfit(holdings).unrealized;
  const isProfitUnavailable = !profit && valuation.status !== 'loading';
  const suffix = t(
    profit?.amount.isLessThan(0) ? 'portfolios.detail.loss' : 'portfolios.detail.profit',
  );

  return (
    <View style={tw`flex-row items-center gap-3`}>
      <View style={tw`flex-1`}>
        <MoneyText
          variant="display"
          value={total.value}
          currencyCode={valuation.context.currencyCode}
        />
        {isProfitUnavailable ? (
          <Text variant="label" color="textSecondary">
            {t('portfolios.detail.profitUnavailable')}
          </Text>
        ) : (
          ledgers.some(isHeld) && (
            <ChangeFigure change={profit} valuation={valuation} suffix={suffix} />
          )
        )}
      </View>
      <PortfolioMenuButton
        portfolio={portfolio}
        label={t('portfolios.options')}
        background="surfaceMuted"
      />
    </View>
  );
}
