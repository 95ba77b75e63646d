import { millisecondsInMinute } from 'date-fns/constants';
import { getPlanStatus } from '../domain/entitlement/planStatus';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { Stores } from '../store/Stores';

/** Starts the work that runs on launch, on foreground, on reconnection and every minute. */
export function startAppTasks(services: Services, stores: Stores): Unsubscribe {
  const { appLifecycle, clock, deviceLocale, networkMonitor } = services;
  const { alerts, analytics, device, entitlement, rates, watch } = stores;

  async function syncWithServer(): Promise<void> {
    void rates.getState().refreshRates();
    void analytics.getState().flushEvents();
    // The server must know the tier before it accepts alerts for Premium pairs.
    await entitlement.getState().verifyEntitlement();
    await alerts.getState().syncAlerts();
  }

  function handleConnectivity(isOnline: boolean): void {
    device.setState({ isOnline });
    if (isOnline) void syncWithServer();
  }

  function handleForegroundChange(isForeground: boolean): void {
    device.setState({
      isForeground,
      currentTime: clock.getCurrentTime(),
      localePreferences: deviceLocale.getPreferences(),
    });
    if (!isForeground) return;
    analytics.getState().trackEvent('app_opened');
    void networkMonitor.isOnline().then(handleConnectivity);
  }

  function handleMinute(): void {
    if (!device.getState().isForeground) return;
    const currentTime = clock.getCurrentTime();
    device.setState({ currentTime });
    void rates.getState().refreshRates();
    const planStatus = getPlanStatus(entitlement.getState(), currentTime);
    if (planStatus === 'unverified' || planStatus === 'renewing') {
      void entitlement.getState().verifyEntitlement();
    }
  }

  const stopConnectivityListener = networkMonitor.onConnectivityChange(handleConnectivity);
  const stopForegroundListener = appLifecycle.onForegroundChange(handleForegroundChange);
  const stopTierListener = entitlement.subscribe((state, previousState) => {
    if (state.tier !== previousState.tier) void rates.getState().refreshRates();
  });
  const stopWatchSync = watch.getState().startSync();
  const minuteTimer = setInterval(handleMinute, millisecondsInMinute);
  handleForegroundChange(true);

  return () => {
    stopConnectivityListener();
    stopForegroundListener();
    stopTierListener();
    stopWatchSync();
    clearInterval(minuteTimer);
  };
}
