import type { Clock } from './Clock';

export const nativeClock: Clock = { getCurrentTime: () => new Date() };
