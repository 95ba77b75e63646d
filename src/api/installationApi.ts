import type { ApiClient } from './apiClient';

export async function deleteInstallation(api: ApiClient): Promise<void> {
  await api.delete('/installation');
}
