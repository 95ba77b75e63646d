import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { getExportablePortfolios } from '../../domain/importExport/createExportFiles';
import type { FileFormat } from '../../domain/importExport/importTypes';
import { useTheme } from '../../providers/theme';
import type { LoadedPortfolio } from '../../store/portfolioStore';
import { CardHeader } from './CardHeader';
import { ExportPartsSheet } from './ExportPartsSheet';
import { ExportScopeField } from './ExportScopeField';
import { useExport } from './useExport';

const FORMAT_OPTIONS = [
  { value: 'json', label: 'JSON' },
  { value: 'csv', label: 'CSV' },
] as const;

interface ExportCardProps {
  portfolios: readonly LoadedPortfolio[];
  initialPortfolioId?: string;
}

export function ExportCard(props: ExportCardProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const hasPortfolios = props.portfolios.length > 0;
  return (
    <Card style={tw`gap-3`}>
      <CardHeader
        icon="share-outline"
        title={t('importExport.export.title')}
        description={t(`importExport.export.${hasPortfolios ? 'description' : 'noPortfolios'}`)}
      />
      {hasPortfolios && <ExportForm {...props} />}
    </Card>
  );
}

function ExportForm({ portfolios, initialPortfolioId }: ExportCardProps): ReactNode {
  const { t } = useTranslation();
  const [format, setFormat] = useState<FileFormat>('json');
  const [portfolioId, setPortfolioId] = useState(initialPortfolioId);
  const { status, parts, startExport, closeParts } = useExport();

  const portfolio = portfolios.find(({ id }) => id === portfolioId);
  const isEmpty =
    getExportablePortfolios(format, portfolio ? [portfolio] : portfolios).length === 0;

  return (
    <>
      <ExportScopeField portfolios={portfolios} value={portfolio} onChange={setPortfolioId} />
      <SegmentedControl
        label={t('importExport.export.format')}
        options={FORMAT_OPTIONS}
        value={format}
        onChange={setFormat}
      />
      <Text variant="detail" color="textSecondary">
        {t(`importExport.export.hints.${isEmpty ? 'noPurchases' : format}`)}
      </Text>
      {status === 'failed' && <Banner tone="error" message={t('importExport.export.failed')} />}
      <Button
        title={t('importExport.export.action', { format: format.toUpperCase() })}
        isBusy={status === 'running'}
        disabled={isEmpty}
        onPress={() => startExport(format, portfolio?.id)}
      />
      {parts && <ExportPartsSheet parts={parts} onClose={closeParts} />}
    </>
  );
}
