import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isHeld } from '../../../domain/portfolio/ledger';
import { useTheme } from '../../../providers/theme';
import type { LoadedPortfolio } from '../../../store/portfolioStore';
import { MoneyText } from '../MoneyText';
import { PortfolioMenuButton } from '../menu/PortfolioMenuButton';
import type { PortfolioFigures } from '../usePortfolioFigures';
import { SecondaryFigures } from './SecondaryFigures';
import { UnrealizedProfit } from './UnrealizedProfit';

interface PortfolioTotalProps {
  portfolio: LoadedPortfolio;
  figures: PortfolioFigures;
}

/** The total, the profits and today's change, with the portfolio's menu. */
export function PortfolioTotal({ portfolio, figures }: PortfolioTotalProps): ReactNode {
  const { ledgers, total, valuation } = figures;
  const { t } = useTranslation();
  const { tw } = useTheme();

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
      {ledgers.some(isHeld) && <UnrealizedProfit figures={figures} />}
      <SecondaryFigures figures={figures} />
    </View>
  );
}
