import type { ComponentProps, ReactNode } from 'react';
import { ChangeText } from '../../components/charts/ChangeText';
import { FigureSkeleton } from './FigureSkeleton';
import type { Valuation } from './useValuation';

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
  if (!props.change && valuation.status === 'loading') {
    return <FigureSkeleton variant={props.variant} />;
  }
  const currencyCode = isPercentageOnly ? undefined : valuation.context.currencyCode;
  return <ChangeText currencyCode={currencyCode} {...props} />;
}
