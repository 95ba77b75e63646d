import type { Clock } from '../../src/services/clock/Clock';
import { nativeClock } from '../../src/services/clock/nativeClock';
import { createFakeAppLifecycle } from './createFakeAppLifecycle';
import { createFakeBilling } from './createFakeBilling';
import { createFakeCamera } from './createFakeCamera';
import { createFakeClock } from './createFakeClock';
import { createFakeDateTimePicker } from './createFakeDateTimePicker';
import { createFakeFileTransfer } from './createFakeFileTransfer';
import { createFakeNetworkMonitor } from './createFakeNetworkMonitor';
import { createFakePush } from './createFakePush';
import { createFakeSpeechRecognizer } from './createFakeSpeechRecognizer';
import { createFakeTextRecognizer } from './createFakeTextRecognizer';
import { createFakeWatchBridge } from './createFakeWatchBridge';

export interface Fakes {
  appLifecycle: ReturnType<typeof createFakeAppLifecycle>;
  billing: ReturnType<typeof createFakeBilling>;
  camera: ReturnType<typeof createFakeCamera>;
  clock: ReturnType<typeof createFakeClock>;
  dateTimePicker: ReturnType<typeof createFakeDateTimePicker>;
  fileTransfer: ReturnType<typeof createFakeFileTransfer>;
  networkMonitor: ReturnType<typeof createFakeNetworkMonitor>;
  push: ReturnType<typeof createFakePush>;
  speechRecognizer: ReturnType<typeof createFakeSpeechRecognizer>;
  textRecognizer: ReturnType<typeof createFakeTextRecognizer>;
  watchBridge: ReturnType<typeof createFakeWatchBridge>;
}

interface FakeOptions {
  baseClock?: Clock;
  /** The stand-in push gateway whose notifications the fake `Push` emits. */
  gatewayUrl?: string;
}

/** Creates the fakes that the development entry and the Jest tests share. */
export function createFakes({ baseClock = nativeClock, gatewayUrl }: FakeOptions): Fakes {
  const clock = createFakeClock(baseClock);
  return {
    appLifecycle: createFakeAppLifecycle(),
    billing: createFakeBilling(clock),
    camera: createFakeCamera(),
    clock,
    dateTimePicker: createFakeDateTimePicker(),
    fileTransfer: createFakeFileTransfer(),
    networkMonitor: createFakeNetworkMonitor(),
    push: createFakePush(gatewayUrl),
    speechRecognizer: createFakeSpeechRecognizer(),
    textRecognizer: createFakeTextRecognizer(),
    watchBridge: createFakeWatchBridge(),
  };
}
