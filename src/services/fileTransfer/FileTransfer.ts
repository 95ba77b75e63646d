import type { ExportFile } from '../../domain/importExport/importTypes';

type PickResult =
  | { kind: 'picked'; name: string; bytes: Uint8Array }
  | { kind: 'tooLarge'; name: string }
  | { kind: 'cancelled' };

export interface FileTransfer {
  /** Opens the system's file picker. A file larger than `maxByteCount` is not read. */
  pickFile(maxByteCount: number): Promise<PickResult>;
  /** Resolves when the share sheet closes. Neither platform reports whether the file was sent. */
  shareFile(file: ExportFile): Promise<void>;
}
