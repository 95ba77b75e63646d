import type { Camera } from './Camera';

export const nativeCamera: Camera = {};
