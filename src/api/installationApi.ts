import type { ApiClient, ApiSchemas } from './apiClient';

export type Installation = ApiSchemas['InstallationUpdate'];

export async function putInstallation(api: ApiClient, installation: Installation): Promise<void> {
  await api.put('/installation', installation);
}

export async function deleteInstallation(api: ApiClient): Promise<void> {
  await api.delete('/installation');
}
