import type { PaywallTrigger } from '../domain/entitlement/paywallTrigger';
import { useAppNavigation } from './navigation';
import { useStores } from './stores';

/** Returns a function that opens the Paywall. `onUnlock` runs if the user leaves with Premium. */
export function useOpenPaywall(): (trigger: PaywallTrigger, onUnlock?: () => void) => void {
  const navigation = useAppNavigation();
  const { analytics, entitlement } = useStores();
  return (trigger, onUnlock) => {
    entitlement.setState({ onUnlock });
    analytics.getState().trackEvent('paywall_opened');
    navigation.navigate('Paywall', { trigger });
  };
}
