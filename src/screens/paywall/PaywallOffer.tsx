import type { ReactNode } from 'react';
import type { PaywallTrigger } from '../../domain/entitlement/paywallTrigger';
import { useIsWideLayout } from '../../providers/theme';
import { CheckoutFooter } from './CheckoutFooter';
import { NarrowOfferLayout, WideOfferLayout } from './OfferLayouts';
import { PaywallHeader } from './PaywallHeader';
import { PlanSection } from './PlanSection';
import { useCheckout } from './useCheckout';
import { usePlans } from './usePlans';

interface PaywallOfferProps {
  trigger: PaywallTrigger;
  onClose(): void;
}

export function PaywallOffer({ trigger, onClose }: PaywallOfferProps): ReactNode {
  const plansState = usePlans();
  const checkout = useCheckout();
  const Layout = useIsWideLayout() ? WideOfferLayout : NarrowOfferLayout;
  const canRestore = plansState.status !== 'unsupported';

  return (
    <Layout
      trigger={trigger}
      header={<PaywallHeader checkout={checkout} canRestore={canRestore} onClose={onClose} />}
      plans={<PlanSection state={plansState} />}
      footer={<CheckoutFooter plansState={plansState} checkout={checkout} onClose={onClose} />}
    />
  );
}
