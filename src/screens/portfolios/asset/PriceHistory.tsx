import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssetIcon } from '../../../components/AssetIcon';
import { Text } from '../../../components/Text';
import { PairSeriesChart } from '../../../components/charts/PairChart';
import { RangeControl } from '../../../components/charts/RangeControl';
import type { ChartRange } from '../../../domain/history/chartRange';
import { ONE } from '../../../domain/money/decimal';
import { listTradeMarkers } from '../../../domain/portfolio/listTradeMarkers';
import { getMarketValue } from '../../../domain/portfolio/valuation';
import { useFormatter } from '../../../providers/formatter';
import { useTheme } from '../../../providers/theme';
import { usePairSeries } from '../../../providers/usePairSeries';
import { ChangeFigure } from '../ChangeFigure';
import { LastCloseNote } from '../LastCloseNote';
import { MoneyText } from '../MoneyText';
import type { PortfolioFigures } from '../usePortfolioFigures';

interface PriceHistoryProps {
  assetCode: string;
  /** The figures of this asset alone. */
  figures: PortfolioFigures;
}

/** An asset's price and its chart, with the user's buys, sales and average price. */
export function PriceHistory({ assetCode, figures }: PriceHistoryProps): ReactNode {
  const { valuation } = figures;
  const { context } = valuation;
  const { currencyCode, currentDate } = context;
  const holding = figures.holdings?.[0];
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDate, formatUnitPrice } = useFormatter();
  const [range, setRange] = useState<ChartRange>('1Y');
  const query = usePairSeries(assetCode, currencyCode, range);
  const markers = useMemo(() => holding && listTradeMarkers(holding, context), [holding, context]);
  const startDate = query.series?.points[0]?.date;
  const averageLine = holding?.avgPrice && {
    label: t('portfolios.asset.averageLine', {
      price: formatUnitPrice(holding.avgPrice, currencyCode),
    }),
    value: holding.avgPrice.toNumber(),
  };

  return (
    <>
      <View>
        <View style={tw`flex-row items-center gap-2`}>
          <AssetIcon code={assetCode} size={20} />
          <Text variant="label" color="textSecondary">
            {t('portfolios.asset.price', { code: assetCode })}
          </Text>
        </View>
        <MoneyText
          isUnitPrice
          variant="display"
          value={getMarketValue({ assetCode, quantity: ONE }, currentDate, context)}
          currencyCode={currencyCode}
        />
        <ChangeFigure
          isPercentageOnly
          change={query.series?.change ?? null}
          valuation={{ ...valuation, status: query.status }}
          suffix={startDate && t('portfolios.asset.since', { date: formatDate(startDate) })}
          unavailableText={t('portfolios.asset.changeUnavailable')}
        />
        {holding?.lastCloseDate && <LastCloseNote date={holding.lastCloseDate} />}
      </View>
      <PairSeriesChart
        baseCode={assetCode}
        quoteCode={currencyCode}
        query={query}
        markers={markers}
        referenceLine={averageLine ?? undefined}
      />
      <RangeControl value={range} onChange={setRange} />
    </>
  );
}
