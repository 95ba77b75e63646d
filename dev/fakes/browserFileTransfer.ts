import { getDocumentAsync } from 'expo-document-picker';
import type { FileTransfer } from '../../src/services/fileTransfer/FileTransfer';

/** Picks a file from the computer, and downloads a file in place of sharing it. */
export const browserFileTransfer: FileTransfer = {
  async pickFile(maxByteCount) {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return { kind: 'cancelled' };
    if (file.size > maxByteCount) return { kind: 'tooLarge', name: file.name };
    return { kind: 'picked', name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },

  async shareFile({ name, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text]));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
