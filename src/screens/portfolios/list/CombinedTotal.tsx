import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../providers/theme';
import { DailyChangeFigure } from '../DailyChangeFigure';
import { MoneyText } from '../MoneyText';
import type { TotalFigures } from '../usePortfolioFigures';

interface CombinedTotalProps {
  figures: TotalFigures;
  style: StyleProp<ViewStyle>;
}

/** The value of all portfolios and today's change, for an orange surface. */
export function CombinedTotal({ figures, style }: CombinedTotalProps): ReactNode {
  const { total, dailyChange, valuation } = figures;
  const { currencyCode } = valuation.context;
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View style={style}>
      <Text variant="label" color="onBrand">
        {t('portfolios.totalValue')}
      </Text>
      <MoneyText
        variant="display"
        color="onBrand"
        value={total.value}
        currencyCode={currencyCode}
      />
      <View style={tw`mt-2 max-w-full self-start rounded-sheet bg-cell px-3 py-1.5`}>
        <DailyChangeFigure isOnCell change={dailyChange} valuation={valuation} />
      </View>
    </View>
  );
}
