import { type ReactNode, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useStoreActions, useStoreState } from '../../providers/stores';
import { useTheme } from '../../providers/theme';
import { CardHeader } from './CardHeader';
import { ExportCard } from './ExportCard';
import { PickFileButton } from './PickFileButton';
import { UndoCard } from './UndoCard';

export function Overview({ portfolioId }: { portfolioId?: string }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { loadPortfolios } = useStoreActions('portfolios');
  const { loadUndoableImports } = useStoreActions('importExport');
  const portfolios = useStoreState('portfolios', (state) => state.portfolios);
  const hasLoadFailed = useStoreState('portfolios', (state) => state.hasLoadFailed);
  const undoableImports = useStoreState('importExport', (state) => state.undoableImports);

  const loadData = useCallback(() => {
    void loadUndoableImports();
    void loadPortfolios();
  }, [loadPortfolios, loadUndoableImports]);
  useEffect(loadData, [loadData]);

  return (
    <ScrollContent>
      {hasLoadFailed && (
        <Banner
          tone="error"
          message={t('importExport.loadFailed')}
          action={{ title: t('common.retry'), onPress: loadData }}
        />
      )}
      {undoableImports.map((undoableImport) => (
        <UndoCard key={undoableImport.id} undoableImport={undoableImport} />
      ))}
      <Card style={tw`gap-3`}>
        <CardHeader
          icon="download-outline"
          title={t('importExport.import.title')}
          description={t('importExport.import.description')}
        />
        <Text variant="detail" color="textSecondary">
          {t('importExport.import.columnsHint')}
        </Text>
        <PickFileButton
          title={t('importExport.import.chooseFile')}
          variant={portfolios?.length === 0 ? 'primary' : 'secondary'}
        />
      </Card>
      {portfolios && <ExportCard portfolios={portfolios} initialPortfolioId={portfolioId} />}
      {!portfolios && !hasLoadFailed && <Skeleton style={tw`h-80 rounded-card`} />}
    </ScrollContent>
  );
}
