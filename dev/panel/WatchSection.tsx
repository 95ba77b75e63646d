import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Text } from '../../src/components/Text';
import type { WatchPayload } from '../../src/domain/watch/watchPayload';
import {
  PanelButton,
  PanelChoice,
  PanelRow,
  PanelSection,
  type SectionProps,
} from './PanelControls';

const VISIBLE_CURRENCY_COUNT = 4;

function formatPayload(payload: WatchPayload): string {
  const currencies = payload.currencies.slice(0, VISIBLE_CURRENCY_COUNT);
  const json = JSON.stringify({ ...payload, currencies }, null, 2);
  return `${json}\nShowing ${currencies.length} of ${payload.currencies.length} currencies`;
}

export function WatchSection({ services }: SectionProps): ReactNode {
  const { controls } = services.watchBridge;
  const lastPayload = useStore(controls, (state) => state.lastPayload);

  function sendConsent(analyticsConsent: 'granted' | 'denied'): void {
    controls.setState({ lastMessage: { kind: 'consent', analyticsConsent } });
  }

  return (
    <PanelSection title="Watch">
      <PanelChoice
        label="Pairing"
        controls={controls}
        name="pairing"
        valueByTitle={{
          'Not paired': 'notPaired',
          'App not installed': 'appNotInstalled',
          Paired: 'ready',
        }}
      />
      <PanelChoice
        label="Next payload"
        controls={controls}
        name="sendOutcome"
        valueByTitle={{ Delivered: 'delivered', 'Stays queued': 'queued', Fails: 'failed' }}
      />
      <PanelRow label="Consent on the watch (a denial on the phone takes precedence)">
        <PanelButton title="Grant consent" onPress={() => sendConsent('granted')} />
        <PanelButton title="Deny consent" onPress={() => sendConsent('denied')} />
      </PanelRow>
      <PanelRow label="Last payload">
        <Text selectable variant="caption">
          {lastPayload ? formatPayload(lastPayload) : 'None'}
        </Text>
      </PanelRow>
    </PanelSection>
  );
}
