import type { ComponentProps, ReactNode } from 'react';
import { Skeleton } from '../../components/Skeleton';
import { ChangeText } from '../../components/charts/ChangeText';
import { TEXT_STYLES } from '../../theme/typography';
import type { Valuation } from './useValuation';

// One line high, so that nothing moves when the figure replaces it.
const SKELETON_STYLE = { width: 96, height: TEXT_STYLES.label.lineHeight - 4, marginVertical: 2 };

interface ChangeFigureProps extends Omit<ComponentProps<typeof ChangeText>, 'currencyCode'> {
  valuation: Valuation;
  isPercentageOnly?: boolean;
}

/** A `ChangeText` that is a skeleton while the closes that it lacks are loading. */
export function ChangeFigure({
  valuation,
  isPercentageOnly = false,
  ...props
}: ChangeFigureProps): ReactNode {
  if (!props.change && valuation.status === 'loading') return <Skeleton style={SKELETON_STYLE} />;
  const currencyCode = isPercentageOnly ? undefined : valuation.context.currencyCode;
  return <ChangeText currencyCode={currencyCode} {...props} />;
}
