import type { i18n } from 'i18next';
import { useEffect, useState } from 'react';
import type { Services } from '../services/Services';
import type { Stores } from '../store/Stores';
import { launchApp } from './launchApp';

type LaunchState =
  | { status: 'launching' }
  | { status: 'failed'; retryLaunch(): void }
  | { status: 'ready'; stores: Stores };

export function useLaunch(services: Services, translator: i18n): LaunchState {
  const [state, setState] = useState<LaunchState>({ status: 'launching' });

  useEffect(() => {
    function attemptLaunch(): void {
      launchApp(services, translator).then(
        (stores) => setState({ status: 'ready', stores }),
        (error: unknown) => {
          console.error('launch failed', error);
          setState({ status: 'failed', retryLaunch: attemptLaunch });
        },
      );
    }
    attemptLaunch();
  }, [services, translator]);

  return state;
}
