import type { WatchBridge } from '../../src/services/watchBridge/WatchBridge';

export function createFakeWatchBridge(): WatchBridge {
  return {};
}
