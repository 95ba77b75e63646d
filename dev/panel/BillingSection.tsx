import type { ReactNode } from 'react';
import { PanelChoice, PanelSection, type SectionProps } from './PanelControls';

export function BillingSection({ services }: SectionProps): ReactNode {
  const { controls } = services.billing;
  return (
    <PanelSection title="Billing">
      <PanelChoice
        label="Subscription"
        controls={controls}
        name="subscription"
        valueByTitle={{
          None: 'none',
          Active: 'active',
          'Shared by family': 'familyShared',
          Expired: 'expired',
          Restorable: 'restorable',
        }}
      />
      <PanelChoice
        label="Next purchase"
        controls={controls}
        name="purchaseOutcome"
        valueByTitle={{
          Succeeds: 'purchased',
          Cancelled: 'cancelled',
          Pending: 'pending',
          Fails: 'failed',
          Hangs: 'unresponsive',
        }}
      />
      <PanelChoice
        label="Store"
        controls={controls}
        name="store"
        valueByTitle={{
          Available: 'available',
          Unresponsive: 'unresponsive',
          Unreachable: 'unreachable',
          Unsupported: 'unsupported',
        }}
      />
    </PanelSection>
  );
}
