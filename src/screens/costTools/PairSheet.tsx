import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PairSeriesChart } from '../../components/charts/PairChart';
import { RangeControl } from '../../components/charts/RangeControl';
import { Sheet } from '../../components/sheets/Sheet';
import { type CurrencyPair, orientPair } from '../../domain/costTools/currencyPair';
import type { ChartRange } from '../../domain/history/chartRange';
import { useAppNavigation } from '../../providers/navigation';
import { useRatesPerUsd } from '../../providers/selectors';
import { useTheme } from '../../providers/theme';
import { usePairSeries } from '../../providers/usePairSeries';
import { DirectionControl } from './DirectionControl';
import { PairStatistics } from './PairStatistics';
import { PriceTable } from './PriceTable';

interface PairSheetProps {
  pair: CurrencyPair;
  onCheckRate(): void;
  onClose(): void;
}

/** A pair at the market rate. The card fee and the past date do not apply here. */
export function PairSheet({ pair: sourcePair, onCheckRate, onClose }: PairSheetProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useAppNavigation();
  const orientedPair = orientPair(sourcePair, useRatesPerUsd());
  const [pair, setPair] = useState(orientedPair);
  const [range, setRange] = useState<ChartRange>('1M');
  const [base, quote] = pair;
  const query = usePairSeries(base, quote, range);

  function openAlertEditor(): void {
    onClose();
    navigation.navigate('AlertEditor', { base, quote });
  }

  return (
    <Sheet title={`${base} / ${quote}`} onClose={onClose}>
      <DirectionControl pair={orientedPair} value={pair} onChange={setPair} />
      <PairSeriesChart baseCode={base} quoteCode={quote} query={query} />
      <RangeControl value={range} onChange={setRange} />
      <Card style={tw`py-3`}>
        <PairStatistics series={query.series} />
      </Card>
      <Button
        icon="notifications"
        title={t('costTools.pair.createAlert')}
        onPress={openAlertEditor}
      />
      <Card style={tw`pb-2`}>
        <PriceTable pair={pair} />
      </Card>
      <Button
        variant="secondary"
        icon="storefront-outline"
        title={t('costTools.offer.open')}
        onPress={onCheckRate}
      />
    </Sheet>
  );
}
