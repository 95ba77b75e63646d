import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CHART_RANGES, type ChartRange } from '../../domain/history/chartRange';
import type { SelectionProps } from '../Option';
import { SegmentedControl } from '../SegmentedControl';

export function RangeControl(
  props: Pick<SelectionProps<ChartRange>, 'value' | 'onChange'>,
): ReactNode {
  const { t } = useTranslation();
  const options = CHART_RANGES.map((range) => ({
    value: range,
    label: t(`charts.ranges.${range}.short`),
    description: t(`charts.ranges.${range}.long`),
  }));
  return <SegmentedControl label={t('charts.rangeLabel')} options={options} {...props} />;
}
