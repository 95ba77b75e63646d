import type { WatchBridge } from './WatchBridge';

export const nativeWatchBridge: WatchBridge = {};
