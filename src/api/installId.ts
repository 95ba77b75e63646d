import type { Services } from '../services/Services';

const STORAGE_KEY = 'installId';

/** Returns the anonymous identity of this installation, creating it on first use. */
export async function loadInstallId({ secureStorage, idGenerator }: Services): Promise<string> {
  const storedId = await secureStorage.getItem(STORAGE_KEY);
  if (storedId !== null) return storedId;

  const installId = idGenerator.createUuid();
  await secureStorage.setItem(STORAGE_KEY, installId);
  return installId;
}
