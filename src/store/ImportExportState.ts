import type { UndoableImport } from '../database/importRepository';
import type { ImportPreview } from '../domain/importExport/createImportPreview';
import type { ExportFile, FileError, FileFormat } from '../domain/importExport/importTypes';
import type { ImportMode } from '../domain/importExport/planImport';

export type ImportStep =
  | { kind: 'idle' }
  | { kind: 'parsing'; fileName: string }
  /** The device failed to read the picked file or the stored portfolios. */
  | { kind: 'readFailed' }
  | { kind: 'invalidFile'; fileName: string; fileError: FileError }
  | { kind: 'preview'; preview: ImportPreview };

export interface ImportExportState {
  step: ImportStep;
  isPickingFile: boolean;
  /** From 0 to 1 while an import is being written, and otherwise null. */
  writeProgress: number | null;
  /** Newest first. Current as of the last `loadUndoableImports`, import or undo. */
  undoableImports: UndoableImport[];
  loadUndoableImports(): Promise<void>;
  /** Opens the file picker, then sets `step` to the outcome. Cancelling keeps the current step. */
  pickImportFile(): Promise<void>;
  /** Stores nothing unless it resolves to 'imported'. */
  runImport(preview: ImportPreview, mode: ImportMode): Promise<'imported' | 'cancelled' | 'failed'>;
  /** Rolls back the running write, and keeps its preview. */
  cancelWrite(): void;
  /** Discards the picked file, and rolls back any running write. */
  closeImport(): void;
  undoImport(importId: string): Promise<void>;
  /** Exports every portfolio if `portfolioId` is undefined. */
  createExport(format: FileFormat, portfolioId?: string): Promise<ExportFile[]>;
  shareExportFile(file: ExportFile): Promise<void>;
}
