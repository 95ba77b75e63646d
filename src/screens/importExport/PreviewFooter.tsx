import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/ScreenFooter';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import type { ImportPreview } from '../../domain/importExport/createImportPreview';
import type { ImportMode } from '../../domain/importExport/planImport';
import { summarizeChanges } from '../../domain/importExport/summarizeChanges';
import { useStoreActions, useStoreState } from '../../providers/stores';
import { useTheme } from '../../providers/theme';
import { PickFileButton } from './PickFileButton';
import { ReplaceConfirmSheet } from './ReplaceConfirmSheet';
import { WriteProgress } from './WriteProgress';

const MODES: ImportMode[] = ['append', 'replace'];

interface PreviewFooterProps {
  preview: ImportPreview;
  mode: ImportMode;
  onChangeMode(mode: ImportMode): void;
}

export function PreviewFooter({ preview, mode, onChangeMode }: PreviewFooterProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { runImport } = useStoreActions('importExport');
  const writeProgress = useStoreState('importExport', (state) => state.writeProgress);
  const [hasFailed, setHasFailed] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  if (writeProgress !== null) return <WriteProgress progress={writeProgress} />;
  if (MODES.every((value) => preview.planByMode[value].changes.length === 0)) {
    return (
      <ScreenFooter>
        <PickFileButton title={t('importExport.import.chooseAnotherFile')} />
      </ScreenFooter>
    );
  }

  const plan = preview.planByMode[mode];
  const { insertedCount, deletedCount } = summarizeChanges(plan.changes);
  // A JSON file may hold only empty portfolios.
  const unit = insertedCount > 0 ? 'purchases' : 'portfolios';
  const count = insertedCount > 0 ? insertedCount : plan.changes.length;

  function changeMode(value: ImportMode): void {
    setHasFailed(false);
    onChangeMode(value);
  }

  async function startImport(): Promise<void> {
    const result = await runImport(preview, mode);
    setHasFailed(result === 'failed');
    if (result === 'imported') showToast(t(`importExport.write.done.${unit}`, { count }));
    if (result === 'cancelled') showToast(t('importExport.write.cancelled'), 'info');
  }

  return (
    <ScreenFooter>
      <SegmentedControl
        label={t('importExport.mode.label')}
        options={MODES.map((value) => ({ value, label: t(`importExport.mode.${value}`) }))}
        value={mode}
        onChange={changeMode}
      />
      {hasFailed ? (
        <Banner tone="error" message={t('importExport.write.failed')} />
      ) : (
        <Text variant="caption" color="textSecondary" style={tw`text-center`}>
          {t(`importExport.mode.hints.${mode}`)}
        </Text>
      )}
      <Button
        title={
          count > 0
            ? t(`importExport.write.start.${unit}`, { count })
            : t('importExport.write.nothingNew')
        }
        disabled={count === 0}
        onPress={deletedCount > 0 ? () => setIsConfirming(true) : startImport}
      />
      {isConfirming && (
        <ReplaceConfirmSheet
          plan={plan}
          onConfirm={() => void startImport()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenFooter>
  );
}
