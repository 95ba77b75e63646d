import axios, { type AxiosInstance } from 'axios';
import type { ServerConnection } from '../services/serverConnection/ServerConnection';
import type { components } from './generated/schema';

const REQUEST_TIMEOUT_MS = 10_000;

export type ApiClient = AxiosInstance;
export type ApiSchemas = components['schemas'];

export function createApiClient(connection: ServerConnection, installId: string): ApiClient {
  return axios.create({
    baseURL: connection.baseUrl,
    adapter: connection.adapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { 'X-Install-Id': installId },
  });
}
