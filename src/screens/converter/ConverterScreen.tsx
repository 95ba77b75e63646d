import type { ReactNode } from 'react';
import { useIsOnline, useSetting } from '../../providers/selectors';
import { useStoreState } from '../../providers/stores';
import { CostToolSheets } from '../costTools/CostToolSheets';
import { ClassicConverter } from './ClassicConverter';
import { ModernConverter } from './ModernConverter';
import { RatesNeeded } from './RatesNeeded';

export function ConverterScreen(): ReactNode {
  const layout = useSetting('layout');
  const isOnline = useIsOnline();
  const hasSnapshot = useStoreState('rates', (state) => state.snapshot !== null);
  const hasRefreshFailed = useStoreState('rates', (state) => state.hasRefreshFailed);

  if (!hasSnapshot && (!isOnline || hasRefreshFailed)) return <RatesNeeded />;
  return (
    <CostToolSheets>
      {layout === 'modern' ? <ModernConverter /> : <ClassicConverter />}
    </CostToolSheets>
  );
}
