import { useState } from 'react';
import type { ExportFile, FileFormat } from '../../domain/importExport/importTypes';
import { useStoreActions } from '../../providers/stores';

interface ExportControls {
  status: 'idle' | 'running' | 'failed';
  /** Set if the export has several files. The share sheet takes one file at a time. */
  parts: ExportFile[] | null;
  startExport(format: FileFormat, portfolioId?: string): Promise<void>;
  closeParts(): void;
}

export function useExport(): ExportControls {
  const { createExport, shareExportFile } = useStoreActions('importExport');
  const [status, setStatus] = useState<ExportControls['status']>('idle');
  const [parts, setParts] = useState<ExportFile[] | null>(null);

  async function startExport(format: FileFormat, portfolioId?: string): Promise<void> {
    setStatus('running');
    try {
      const files = await createExport(format, portfolioId);
      if (files.length === 1) await shareExportFile(files[0]!);
      else setParts(files);
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return { status, parts, startExport, closeParts: () => setParts(null) };
}
