import type { Push } from './Push';

export const nativePush: Push = {};
