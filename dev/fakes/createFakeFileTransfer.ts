import { createStore } from 'zustand';
import type { ExportFile } from '../../src/domain/importExport/importTypes';
import type { FileTransfer } from '../../src/services/fileTransfer/FileTransfer';
import type { Fake } from './Fake';

export type TextFile = Pick<ExportFile, 'name' | 'text'>;

interface Controls {
  /** The file that `pickFile` returns without opening a picker. */
  pickedFile: TextFile | null;
  isFailing: boolean;
  sharedFiles: ExportFile[];
}

/** Without `deviceTransfer`, the picker is cancelled and shared files are only recorded. */
export function createFakeFileTransfer(
  deviceTransfer?: FileTransfer,
): Fake<FileTransfer, Controls> {
  const controls = createStore<Controls>(() => ({
    pickedFile: null,
    isFailing: false,
    sharedFiles: [],
  }));

  return {
    controls,
    async pickFile(maxByteCount) {
      const { pickedFile, isFailing } = controls.getState();
      if (isFailing) throw new Error('pickFile failed: isFailing=true');
      if (!pickedFile) return deviceTransfer?.pickFile(maxByteCount) ?? { kind: 'cancelled' };

      const { name, text } = pickedFile;
      const bytes = new TextEncoder().encode(text);
      if (bytes.length > maxByteCount) return { kind: 'tooLarge', name };
      return { kind: 'picked', name, bytes };
    },
    async shareFile(file) {
      const { sharedFiles, isFailing } = controls.getState();
      if (isFailing) throw new Error('shareFile failed: isFailing=true');
      controls.setState({ sharedFiles: [...sharedFiles, file] });
      await deviceTransfer?.shareFile(file);
    },
  };
}
