import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { TextLink } from '../../components/TextLink';
import type { FileFormat } from '../../domain/importExport/importTypes';
import { useTheme } from '../../providers/theme';
import { Divider } from './Divider';
import { PreviewRowItem } from './PreviewRowItem';
import type { PreviewRow } from './rowGroups';

const SAMPLE_ROW_COUNT = 3;

interface RowSampleCardProps {
  rows: readonly PreviewRow[];
  format: FileFormat;
  onShowAll(): void;
}

/** The first of `rows`, and a link to the others. */
export function RowSampleCard({ rows, format, onShowAll }: RowSampleCardProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  if (rows.length === 0) return null;

  const hiddenCount = rows.length - SAMPLE_ROW_COUNT;
  return (
    <Card style={tw`py-0.5`}>
      {rows.slice(0, SAMPLE_ROW_COUNT).map((row, index) => (
        <Fragment key={row.rowNumber}>
          {index > 0 && <Divider />}
          <PreviewRowItem row={row} format={format} />
        </Fragment>
      ))}
      {hiddenCount > 0 && (
        <TextLink
          role="button"
          title={t('importExport.preview.showMore', { count: hiddenCount })}
          style={tw`items-center border-t border-border`}
          onPress={onShowAll}
        />
      )}
    </Card>
  );
}
