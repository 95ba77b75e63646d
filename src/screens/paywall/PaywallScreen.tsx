import { type ReactNode, useEffect } from 'react';
import type { StackScreenProps } from '../../providers/navigation';
import { useTier } from '../../providers/selectors';
import { useStores } from '../../providers/stores';
import { PaywallOffer } from './PaywallOffer';
import { PaywallSuccess } from './PaywallSuccess';

export function PaywallScreen({ navigation, route }: StackScreenProps<'Paywall'>): ReactNode {
  const tier = useTier();
  const { entitlement } = useStores();
  const closePaywall = (): void => navigation.goBack();

  // On unmount, so that the swipe and the back button complete the action too.
  useEffect(
    () => () => {
      const state = entitlement.getState();
      entitlement.setState({ onUnlock: undefined });
      if (state.tier === 'premium') state.onUnlock?.();
    },
    [entitlement],
  );

  if (tier === 'premium') return <PaywallSuccess onClose={closePaywall} />;
  return <PaywallOffer trigger={route.params.trigger} onClose={closePaywall} />;
}
