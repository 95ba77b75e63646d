import type { ReactNode } from 'react';
import { Skeleton } from '../../components/Skeleton';
import { TEXT_STYLES, type TextVariant } from '../../theme/typography';

const WIDTH = 96;
const MARGIN = 2;

/** One line of `variant` high, so that nothing moves when the figure replaces it. */
export function FigureSkeleton({ variant = 'label' }: { variant?: TextVariant }): ReactNode {
  const height = TEXT_STYLES[variant].lineHeight - 2 * MARGIN;
  return <Skeleton style={{ width: WIDTH, height, marginVertical: MARGIN }} />;
}
