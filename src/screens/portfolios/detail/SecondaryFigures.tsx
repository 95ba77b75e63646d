import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createAmountChange } from '../../../domain/history/change';
import { hasSales, isHeld } from '../../../domain/portfolio/ledger';
import { useTheme } from '../../../providers/theme';
import { ChangeFigure } from '../ChangeFigure';
import { DailyChangeFigure } from '../DailyChangeFigure';
import type { PortfolioFigures } from '../usePortfolioFigures';

/** Today's change and the realized profit. One that is unavailable is omitted. */
export function SecondaryFigures({ figures }: { figures: PortfolioFigures }): ReactNode {
  const { dailyChange, ledgers, profit, valuation } = figures;
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isLoading = valuation.status === 'loading';

  return (
    <View style={tw`flex-row flex-wrap gap-x-3 pt-1`}>
      {ledgers.some(isHeld) && (dailyChange || isLoading) && (
        <DailyChangeFigure variant="caption" change={dailyChange} valuation={valuation} />
      )}
      {ledgers.some(hasSales) && (profit.realized || isLoading) && (
        <ChangeFigure
          variant="caption"
          change={createAmountChange(profit.realized)}
          valuation={valuation}
          suffix={t('portfolios.detail.realized')}
        />
      )}
    </View>
  );
}
