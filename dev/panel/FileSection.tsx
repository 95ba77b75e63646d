import type { ReactNode } from 'react';
import { MAX_IMPORT_ROW_COUNT } from '../../src/domain/importExport/importTypes';
import {
  BACKUP_FILE,
  createLargeFile,
  FILE_WITH_ERRORS,
  PDF_FILE,
  RUSSIAN_FILE,
} from '../fakes/sampleImportFiles';
import { PanelChoice, PanelSection, type SectionProps } from './PanelControls';

const FILE_BY_TITLE = {
  'Your own': null,
  'CSV with errors': FILE_WITH_ERRORS,
  'Russian CSV': RUSSIAN_FILE,
  'JSON backup': BACKUP_FILE,
  '50,000 rows': createLargeFile(MAX_IMPORT_ROW_COUNT),
  '5,000 bad rows': createLargeFile(5_000, 'BTX'),
  PDF: PDF_FILE,
};

export function FileSection({ services }: SectionProps): ReactNode {
  const { controls } = services.fileTransfer;
  return (
    <PanelSection title="Import and export">
      <PanelChoice
        label="Picked file"
        controls={controls}
        name="pickedFile"
        valueByTitle={FILE_BY_TITLE}
      />
      <PanelChoice
        label="Picker and share sheet"
        controls={controls}
        name="isFailing"
        valueByTitle={{ Work: false, Fail: true }}
      />
    </PanelSection>
  );
}
