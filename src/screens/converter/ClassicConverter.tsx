import { type ReactNode, useEffect, useMemo } from 'react';
import { RateRefreshControl } from '../../components/RateRefreshControl';
import { ScrollContent } from '../../components/ScrollContent';
import { StaleRatesBanner } from '../../components/StaleRatesBanner';
import { getClassicPair } from '../../domain/converter/converterRows';
import { useStoreActions, useStoreState } from '../../providers/stores';
import { useTheme } from '../../providers/theme';
import { ClassicFields } from './ClassicFields';
import { ConverterHeader } from './ConverterHeader';
import { KeypadLayout } from './KeypadLayout';
import { PairRate } from './PairRate';
import { RateAge } from './RateAge';

export function ClassicConverter(): ReactNode {
  const { tw } = useTheme();
  const { moveRow } = useStoreActions('converter');
  const rowCodes = useStoreState('converter', (state) => state.converter.rowCodes);
  const sourceCode = useStoreState('converter', (state) => state.converter.sourceCode);
  const pair = useMemo(() => getClassicPair(rowCodes, sourceCode), [rowCodes, sourceCode]);

  // As the first two rows, the pair stays the same whichever field becomes the source.
  useEffect(() => {
    if (pair[1] !== rowCodes[1]) moveRow(pair[1], 1);
  }, [pair, rowCodes, moveRow]);

  return (
    <>
      <ConverterHeader />
      <KeypadLayout>
        <ScrollContent
          contentContainerStyle={tw`gap-2 pb-0`}
          refreshControl={<RateRefreshControl />}
        >
          <StaleRatesBanner assetCodes={pair} />
          <ClassicFields pair={pair} />
          <PairRate pair={pair} />
          <RateAge assetCodes={pair} color="textSecondary" />
        </ScrollContent>
      </KeypadLayout>
    </>
  );
}
