import { createStore, type StoreApi } from 'zustand';
import { DOLLAR_SIGN_CODES } from '../domain/currencyWords/currencyCodes';
import { parseScanCandidates } from '../domain/scan/parseScanCandidates';
import { canScan, recordSuccessfulScan, type ScanUsage } from '../domain/scan/scanAllowance';
import type { ScanResult } from '../domain/scan/scanResult';
import type { StillImage } from '../services/camera/Camera';
import type { StoreContext } from './StoreContext';
import type { Stores } from './Stores';
import { persistDocument } from './persistDocument';

const DOCUMENT_KEY = 'scan';

interface SavedScanState {
  usage: ScanUsage | null;
  /** The currency that `$` alone stands for. */
  dollarCode: string;
  /** Null until the user chooses a currency to convert scans to. */
  targetCode: string | null;
}

const DEFAULT_SAVED_STATE: SavedScanState = { usage: null, dollarCode: 'USD', targetCode: null };

interface RecognizedScan {
  status: 'recognized';
  image: StillImage;
  /** The most likely price first. */
  candidates: [ScanResult, ...ScanResult[]];
}

export type ImageScan =
  { status: 'recognizing' | 'noPrice' | 'unreadable'; image: StillImage } | RecognizedScan;

type Scan = { status: 'idle' | 'acquiring' } | ImageScan;

/** Returns null if the user cancels. */
export type ImageSource = () => Promise<StillImage | null>;

type ScanError = 'limitReached' | 'sourceFailed';

interface ScanState {
  saved: SavedScanState;
  scan: Scan;
  /** Scans an image from `acquireImage`. It does nothing unless `scan` is idle. */
  scanImage(acquireImage: ImageSource): Promise<ScanError | null>;
  /** Returns to idle and deletes the image files. */
  resetScan(): void;
  /** Remembers `code` as the meaning of `$`, if `candidate` and `code` are both written with it. */
  recordCurrencyCorrection(candidate: ScanResult, code: string): void;
  setTargetCode(code: string): void;
}

export type ScanStore = StoreApi<ScanState>;

export function createScanStore(
  context: StoreContext,
  { analytics, entitlement }: Pick<Stores, 'analytics' | 'entitlement'>,
): ScanStore {
  const { camera, clock, textRecognizer } = context.services;
  const savedState = context.launchData.getDocument<SavedScanState>(DOCUMENT_KEY);

  function updateSavedState(changes: Partial<SavedScanState>): void {
    store.setState(({ saved }) => ({ saved: { ...saved, ...changes } }));
  }

  async function recognizeImage(image: StillImage): Promise<ImageScan> {
    try {
      const lines = await textRecognizer.recognizeLines(image);
      const { dollarCode } = store.getState().saved;
      const [bestCandidate, ...otherCandidates] = parseScanCandidates(lines, { dollarCode });
      if (bestCandidate === undefined) return { status: 'noPrice', image };
      return { status: 'recognized', image, candidates: [bestCandidate, ...otherCandidates] };
    } catch {
      return { status: 'unreadable', image };
    }
  }

  function countScan(): void {
    const { usage } = store.getState().saved;
    updateSavedState({ usage: recordSuccessfulScan(usage, clock.getCurrentTime()) });
    analytics.getState().trackEvent('scan_succeeded');
  }

  const store = createStore<ScanState>((set, get) => ({
    saved: { ...DEFAULT_SAVED_STATE, ...savedState },
    scan: { status: 'idle' },

    async scanImage(acquireImage) {
      if (get().scan.status !== 'idle') return null;
      const { tier } = entitlement.getState();
      if (!canScan(tier, get().saved.usage, clock.getCurrentTime())) return 'limitReached';

      set({ scan: { status: 'acquiring' } });
      let image: StillImage | null;
      try {
        image = await acquireImage();
      } catch {
        get().resetScan();
        return 'sourceFailed';
      }
      if (image === null) {
        get().resetScan();
        return null;
      }

      set({ scan: { status: 'recognizing', image } });
      const scan = await recognizeImage(image);
      if (scan.status === 'recognized') countScan();
      set({ scan });
      return null;
    },

    resetScan() {
      set({ scan: { status: 'idle' } });
      // The next reset deletes any file that this one could not.
      camera.deleteImages().catch(() => {});
    },

    recordCurrencyCorrection({ isBareDollar }, code) {
      if (isBareDollar && DOLLAR_SIGN_CODES.has(code)) updateSavedState({ dollarCode: code });
    },

    setTargetCode: (targetCode) => updateSavedState({ targetCode }),
  }));

  persistDocument(context, store, DOCUMENT_KEY, (state) => state.saved);
  return store;
}
