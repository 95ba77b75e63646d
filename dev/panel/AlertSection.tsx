import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { fetchAlerts } from '../../src/api/alertsApi';
import { createApiClient } from '../../src/api/apiClient';
import { loadInstallId } from '../../src/api/installId';
import { createFakeToken } from '../fakes/createFakePush';
import {
  PanelButton,
  PanelChoice,
  PanelRow,
  PanelSection,
  type SectionProps,
} from './PanelControls';
import { RateControls } from './RateControls';

const LISTED_NOTIFICATION_COUNT = 3;

export function AlertSection({ services, options }: SectionProps): ReactNode {
  const { controls, emitNotification } = services.push;
  const { token, notifications } = useStore(controls);

  async function emitTestNotification(): Promise<void> {
    const api = createApiClient(services.serverConnection, await loadInstallId(services));
    const [alert] = await fetchAlerts(api).catch(() => []);
    emitNotification({
      eventId: services.idGenerator.createUuid(),
      alertId: alert?.id ?? services.idGenerator.createUuid(),
      title: alert ? `${alert.rule.base}/${alert.rule.quote}` : 'Kurso',
      body: 'Test notification.',
    });
  }

  return (
    <PanelSection title="Alerts">
      <PanelChoice
        label="Notification permission"
        controls={controls}
        name="permission"
        valueByTitle={{ Granted: 'granted', 'Not asked': 'requestable', Denied: 'denied' }}
      />
      <PanelChoice
        label="Answer to the prompt"
        controls={controls}
        name="promptAnswer"
        valueByTitle={{ Grant: 'granted', Deny: 'denied' }}
      />
      <PanelRow label={`Push token: ${token ?? 'none'}`}>
        <PanelButton
          title="Renew"
          onPress={() => controls.setState({ token: createFakeToken() })}
        />
        <PanelButton title="Remove" onPress={() => controls.setState({ token: null })} />
      </PanelRow>
      <RateControls options={options} />
      <PanelRow label="Notifications">
        <PanelButton title="Emit a test notification" onPress={emitTestNotification} />
        {notifications.slice(-LISTED_NOTIFICATION_COUNT).map((notification) => (
          <PanelButton
            key={notification.eventId}
            title={`Tap ${notification.title}`}
            onPress={() => controls.setState({ tappedNotification: notification })}
          />
        ))}
      </PanelRow>
    </PanelSection>
  );
}
