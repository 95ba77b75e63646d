import { createStore, type StoreApi } from 'zustand';
import { loadUndoableImports, undoImport } from '../database/importRepository';
import { writeImport } from '../database/writeImport';
import { createExportFiles } from '../domain/importExport/createExportFiles';
import { createImportPreview } from '../domain/importExport/createImportPreview';
import type { PortfolioWithPurchases } from '../domain/importExport/exportPortfolios';
import {
  createFailedFile,
  MAX_IMPORT_BYTE_COUNT,
  type ParsedFile,
} from '../domain/importExport/importTypes';
import { parseImportFile } from '../domain/importExport/parseImportFile';
import { getLocalDate } from '../domain/time/calendarDate';
import type { ImportExportState, ImportStep } from './ImportExportState';
import type { StoreContext } from './StoreContext';
import type { Stores } from './Stores';
import { waitForNextFrame } from './waitForNextFrame';

export type ImportExportStore = StoreApi<ImportExportState>;

type Dependencies = Pick<
  Stores,
  'analytics' | 'assets' | 'entitlement' | 'portfolios' | 'settings'
>;

const READ_FAILED_STEP: ImportStep = { kind: 'readFailed' };

export function createImportExportStore(
  { getDatabase, services }: StoreContext,
  { analytics, assets, entitlement, portfolios, settings }: Dependencies,
): ImportExportStore {
  const { clock, fileTransfer, idGenerator } = services;
  let pickController: AbortController | undefined;
  let writeController: AbortController | undefined;

  async function loadCurrentPortfolios(): Promise<PortfolioWithPurchases[]> {
    await portfolios.getState().loadPortfolios();
    const state = portfolios.getState();
    if (!state.portfolios || state.hasLoadFailed) throw new Error('portfolios failed to load');
    return state.portfolios.map((portfolio, sortOrder) => ({ ...portfolio, sortOrder }));
  }

  async function reloadAfterWrite(): Promise<void> {
    await portfolios.getState().loadPortfolios();
    await store.getState().loadUndoableImports();
  }

  function parseBytes(bytes: Uint8Array): ParsedFile {
    return parseImportFile(bytes, {
      assetCodes: new Set(assets.getState().assetsByCode.keys()),
      currentDate: getLocalDate(clock.getCurrentTime()),
    });
  }

  async function planFile(fileName: string, file: ParsedFile): Promise<ImportStep> {
    if (file.fileError) return { kind: 'invalidFile', fileName, fileError: file.fileError };
    const storedPortfolios = await loadCurrentPortfolios();
    const preview = createImportPreview(fileName, {
      file,
      tier: entitlement.getState().tier,
      portfolios: storedPortfolios,
      purchases: storedPortfolios.flatMap((portfolio) => portfolio.purchases),
    });
    return { kind: 'preview', preview };
  }

  async function openPreview(fileName: string, parseFile: () => ParsedFile): Promise<void> {
    const parsingStep: ImportStep = { kind: 'parsing', fileName };
    store.setState({ step: parsingStep });
    const step = await waitForNextFrame()
      .then(() => planFile(fileName, parseFile()))
      .catch(() => READ_FAILED_STEP);
    // `closeImport` may have run in the meantime.
    if (store.getState().step === parsingStep) store.setState({ step });
  }

  const store: ImportExportStore = createStore<ImportExportState>((set, get) => ({
    step: { kind: 'idle' },
    isPickingFile: false,
    writeProgress: null,
    undoableImports: [],

    async loadUndoableImports() {
      // The portfolio store reports an unreadable database.
      set({ undoableImports: await loadUndoableImports(getDatabase()).catch(() => []) });
    },

    async pickImportFile() {
      pickController = new AbortController();
      const { signal } = pickController;
      set({ isPickingFile: true });
      const result = await fileTransfer.pickFile(MAX_IMPORT_BYTE_COUNT).catch(() => null);
      set({ isPickingFile: false });
      // A cloud file may arrive after its screen has closed. Later edits would outdate its plan.
      if (signal.aborted) return;
      if (result === null) return set({ step: READ_FAILED_STEP });
      if (result.kind === 'cancelled') return;
      await openPreview(result.name, () =>
        result.kind === 'picked'
          ? parseBytes(result.bytes)
          : createFailedFile({ cause: 'tooLarge' }),
      );
    },

    async runImport({ fileName, planByMode }, mode) {
      if (get().writeProgress !== null) return 'cancelled';
      writeController = new AbortController();
      const { signal } = writeController;
      set({ writeProgress: 0 });
      try {
        await writeImport(getDatabase(), {
          changes: planByMode[mode].changes,
          fileName,
          importedAt: clock.getCurrentTime(),
          defaultCurrency: settings.getState().settings.displayCurrency,
          createUuid: () => idGenerator.createUuid(),
          signal,
          onProgress: (writeProgress) => set({ writeProgress }),
        });
      } catch {
        set({ writeProgress: null });
        return signal.aborted ? 'cancelled' : 'failed';
      }
      await reloadAfterWrite();
      set({ step: { kind: 'idle' }, writeProgress: null });
      analytics.getState().trackEvent('import_completed');
      return 'imported';
    },

    cancelWrite: () => writeController?.abort(),

    closeImport() {
      pickController?.abort();
      get().cancelWrite();
      set({ step: { kind: 'idle' } });
    },

    async undoImport(importId) {
      await undoImport(getDatabase(), importId);
      await reloadAfterWrite();
    },

    async createExport(format, portfolioId) {
      await waitForNextFrame();
      const storedPortfolios = await loadCurrentPortfolios();
      return createExportFiles({
        format,
        portfolios: storedPortfolios.filter(({ id }) => !portfolioId || id === portfolioId),
        currentDate: getLocalDate(clock.getCurrentTime()),
      });
    },

    async shareExportFile(file) {
      await fileTransfer.shareFile(file);
      analytics.getState().trackEvent('export_completed');
    },
  }));

  // The tier decides which rows are locked and which purchases a replace keeps.
  entitlement.subscribe(({ tier }, previousState) => {
    const { step, writeProgress } = store.getState();
    if (tier === previousState.tier || step.kind !== 'preview' || writeProgress !== null) return;
    void openPreview(step.preview.fileName, () => step.preview.file);
  });
  return store;
}
