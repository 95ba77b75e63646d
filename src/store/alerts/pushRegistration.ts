import { getSyncError } from '../../api/alertSyncErrors';
import { type Installation, putInstallation } from '../../api/installationApi';
import type { PushError } from '../../domain/alerts/alert';
import { getFixedTimeZone } from '../../domain/alerts/fixedTimeZone';
import type { PushPermission, PushToken } from '../../services/push/Push';
import type { StoreContext } from '../StoreContext';
import type { Stores } from '../Stores';

/** What the server needs to notify this device: its token, language and time zone. */
export interface PushRegistration {
  /** Obtains the token if `permission` allows it, and returns what prevents notifications. */
  findPushError(permission: PushPermission): Promise<PushError | null>;
  /** Returns false if `token` is already known. */
  renewToken(token: PushToken): boolean;
  isOutdated(): boolean;
  sendRegistration(): Promise<void>;
}

export function createPushRegistration(
  { api, services }: StoreContext,
  { device, settings }: Pick<Stores, 'device' | 'settings'>,
): PushRegistration {
  let pushToken: PushToken | null = null;
  // Not persisted, so each launch restores a token that the server has discarded.
  let sentJson: string | null = null;
  let refusedTimeZone: string | null = null;

  function getTimeZone(): string {
    const { timeZone } = device.getState().localePreferences;
    if (timeZone !== refusedTimeZone) return timeZone;
    return getFixedTimeZone(-services.clock.getCurrentTime().getTimezoneOffset());
  }

  function getInstallation(): Installation {
    return {
      language: settings.getState().settings.language,
      timeZone: getTimeZone(),
      // Null would remove the token that the server has from an earlier launch.
      push: pushToken ?? undefined,
    };
  }

  async function sendInstallation(): Promise<void> {
    const installation = getInstallation();
    await putInstallation(api, installation);
    sentJson = JSON.stringify(installation);
  }

  return {
    async findPushError(permission) {
      if (permission !== 'granted') return 'permissionDenied';
      // A first token needs the network, so the check is left to the next sync.
      if (!(await services.networkMonitor.isOnline())) return null;
      pushToken ??= await services.push.getToken();
      return pushToken ? null : 'pushUnavailable';
    },
    renewToken(token) {
      const isNew = token.token !== pushToken?.token;
      pushToken = token;
      return isNew;
    },
    isOutdated: () => JSON.stringify(getInstallation()) !== sentJson,
    async sendRegistration() {
      const { timeZone } = device.getState().localePreferences;
      refusedTimeZone = null;
      try {
        await sendInstallation();
      } catch (error) {
        if (getSyncError(error) !== 'invalid') throw error;
        // The device can report an offset such as `GMT+03:00`, or a zone newer than the server's data.
        refusedTimeZone = timeZone;
        await sendInstallation();
      }
    },
  };
}
