import axios, { AxiosError } from 'axios';
import { createStore } from 'zustand';
import type { NetworkMonitor } from '../../src/services/networkMonitor/NetworkMonitor';
import type { ServerConnection } from '../../src/services/serverConnection/ServerConnection';
import { createNativeServerConnection } from '../../src/services/serverConnection/createNativeServerConnection';
import type { DevOptions } from '../devOptions';
import type { StandInMode } from '../fakeServer/standInRoutes';
import type { Fake } from './Fake';

interface Controls {
  mode: 'real' | StandInMode;
}

export type SwitchableConnection = Fake<ServerConnection, Controls>;

/** Sends requests to the real API or to the stand-in server, and fails them while offline. */
export function createSwitchableConnection(
  { apiUrl, fakeServerUrl }: DevOptions,
  networkMonitor: NetworkMonitor,
): SwitchableConnection {
  const controls = createStore<Controls>(() => ({ mode: 'real' }));
  return {
    ...createNativeServerConnection(apiUrl),
    controls,
    async adapter(request) {
      if (!(await networkMonitor.isOnline())) {
        throw new AxiosError('device is offline', AxiosError.ERR_NETWORK, request);
      }
      const { mode } = controls.getState();
      const baseURL = mode === 'real' ? apiUrl : `${fakeServerUrl}/stand-in/${mode}`;
      return axios.getAdapter('xhr')({ ...request, baseURL });
    },
  };
}
