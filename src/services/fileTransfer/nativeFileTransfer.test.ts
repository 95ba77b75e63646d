import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { nativeFileTransfer } from './nativeFileTransfer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = new Uint8Array([97, 44, 98]);
// `size` and `mimeType` are optional in the picker's reply.
const ASSET = { name: 'purchases.csv', uri: 'file:///cache/DocumentPicker/1.csv', lastModified: 0 };

let fileMock;

beforeEach(() => {
  jest.resetAllMocks();
  fileMock = { size: 3, bytes: jest.fn(async () => BYTES), delete: jest.fn(), write: jest.fn() };
  File.mockImplementation((...segments) => ({ ...fileMock, uri: segments.join('/') }));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });
});

describe('pickFile', () => {
  it('returns the name and the bytes of a file of exactly maxByteCount', async () => {
    expect(await nativeFileTransfer.pickFile(3)).toEqual({
      kind: 'picked',
      name: 'purchases.csv',
      bytes: BYTES,
    });
  });

  it('accepts every MIME type', async () => {
    await nativeFileTransfer.pickFile(3);

    expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
  });

  it('does not read a file larger than maxByteCount', async () => {
    expect(await nativeFileTransfer.pickFile(2)).toEqual({
      kind: 'tooLarge',
      name: 'purchases.csv',
    });
    expect(fileMock.bytes).not.toHaveBeenCalled();
  });

  it('reports a cancelled picker', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativeFileTransfer.pickFile(3)).toEqual({ kind: 'cancelled' });
  });

  it('deletes the cached copy even if reading it fails', async () => {
    fileMock.bytes.mockRejectedValue(new Error('read failed'));

    await expect(nativeFileTransfer.pickFile(3)).rejects.toThrow('read failed');
    expect(fileMock.delete).toHaveBeenCalledTimes(1);
  });
});

describe('shareFile', () => {
  const file = { name: 'kurso.csv', format: 'csv', text: 'a,b' };

  it('writes the text to the cache and shares it with its MIME type and UTI', async () => {
    await nativeFileTransfer.shareFile(file);

    expect(fileMock.write).toHaveBeenCalledWith('a,b');
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/kurso.csv', {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  });

  it('shares nothing if the write fails', async () => {
    fileMock.write.mockImplementation(() => {
      throw new Error('disk is full');
    });

    await expect(nativeFileTransfer.shareFile(file)).rejects.toThrow('disk is full');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});
