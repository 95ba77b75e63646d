import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ScrollContent } from '../../components/ScrollContent';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { ImportPreview } from '../../domain/importExport/createImportPreview';
import type { ImportMode } from '../../domain/importExport/planImport';
import { useTier } from '../../providers/selectors';
import { Divider } from './Divider';
import { FileCard } from './FileCard';
import { LockedRowsBanner } from './LockedRowsBanner';
import { PreviewFooter } from './PreviewFooter';
import { RowCountTiles } from './RowCountTiles';
import { RowListSheet } from './RowListSheet';
import { RowSampleCard } from './RowSampleCard';
import { getRowGroups, ROW_GROUP_NAMES, type RowGroupName } from './rowGroups';
import { truncateText } from './truncateText';

const MAX_COLUMN_LIST_LENGTH = 160;

export function Preview({ preview }: { preview: ImportPreview }): ReactNode {
  const { t } = useTranslation();
  const tier = useTier();
  const [mode, setMode] = useState<ImportMode>('append');
  const [openGroupName, setOpenGroupName] = useState<RowGroupName | null>(null);

  const { format = 'csv', ignoredColumnNames } = preview.file;
  const plan = preview.planByMode[mode];
  const groups = useMemo(() => getRowGroups(plan, tier), [plan, tier]);
  const validGroupName = groups.ready.rowCount > 0 ? 'ready' : 'alreadySaved';
  const rows = t('importExport.preview.rowCount', { count: preview.rowCount });
  const summary = t('importExport.preview.summary', { rows, count: preview.portfolioCount });
  const groupCounts = ROW_GROUP_NAMES.map(
    (name) => `${t(`importExport.preview.groups.${name}`)}: ${groups[name].rowCount}`,
  );
  useAnnouncement(groupCounts.join('. '));

  return (
    <>
      <ScrollContent>
        <FileCard name={preview.fileName} status={preview.portfolioCount > 0 ? summary : rows} />
        <RowCountTiles groups={groups} onSelect={setOpenGroupName} />
        <LockedRowsBanner count={plan.lockedRows.length} />
        {ignoredColumnNames.length > 0 && (
          <Banner
            icon="eye-off-outline"
            message={t('importExport.preview.ignoredColumns', {
              names: truncateText(ignoredColumnNames.join(', '), MAX_COLUMN_LIST_LENGTH),
            })}
          />
        )}
        {(['rejected', validGroupName] as const).map((name) => (
          <RowSampleCard
            key={name}
            rows={groups[name].visibleRows}
            format={format}
            onShowAll={() => setOpenGroupName(name)}
          />
        ))}
      </ScrollContent>
      <Divider />
      <PreviewFooter preview={preview} mode={mode} onChangeMode={setMode} />
      {openGroupName && (
        <RowListSheet
          name={openGroupName}
          group={groups[openGroupName]}
          format={format}
          onClose={() => setOpenGroupName(null)}
        />
      )}
    </>
  );
}
