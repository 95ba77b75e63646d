import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import type { FileFormat } from '../../domain/importExport/importTypes';
import type { FileTransfer } from './FileTransfer';

const SHARING_OPTIONS: Record<FileFormat, SharingOptions> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export const nativeFileTransfer: FileTransfer = {
  async pickFile(maxByteCount) {
    // Android providers report CSV under many MIME types, so a filter would disable valid files.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return { kind: 'cancelled' };

    const cachedCopy = new File(asset.uri);
    try {
      // An Android provider may omit `asset.size`.
      if (cachedCopy.size > maxByteCount) return { kind: 'tooLarge', name: asset.name };
      return { kind: 'picked', name: asset.name, bytes: await cachedCopy.bytes() };
    } finally {
      cachedCopy.delete();
    }
  },

  async shareFile({ name, format, text }) {
    // The file stays in the cache: on Android, the receiver may read it after the sheet closes.
    const file = new File(Paths.cache, name);
    file.write(text);
    await shareAsync(file.uri, SHARING_OPTIONS[format]);
  },
};
