import type { FileTransfer } from './FileTransfer';

export const nativeFileTransfer: FileTransfer = {};
