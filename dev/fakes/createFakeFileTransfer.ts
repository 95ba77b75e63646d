import type { FileTransfer } from '../../src/services/fileTransfer/FileTransfer';

export function createFakeFileTransfer(): FileTransfer {
  return {};
}
