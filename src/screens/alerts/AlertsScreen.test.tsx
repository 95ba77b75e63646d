import { act, screen } from '@testing-library/react-native';
import { createAlertSql, createOnceRule, createPendingAlert } from '../../../test/alertFactories';
import { renderAlerts } from '../../../test/alertScreens';
import { sendServerEvent } from '../../../test/alertServer';
import { LAPSE_CONTROLS, PREMIUM_CONTROLS } from '../../../test/factories';
import {
  advanceTime,
  enterForeground,
  pressButton,
  pressControl,
  renderApp,
  setControls,
} from '../../../test/renderApp';

const EURO_ALERT = { rule: createOnceRule('1', { quote: 'EUR' }) };

it('shows the rule, the current rate and the distance to the target', async () => {
  await renderAlerts({ alerts: [{ rule: createOnceRule('17.5') }] });

  expect(screen.getByRole('switch', { name: 'USD / MXN, Once, above 17.50' })).toBeChecked();
  expect(screen.getByText('Now 17.10, 2.3% to go')).toBeOnTheScreen();
});

it('pauses an alert with its switch', async () => {
  const { getServerAlerts } = await renderAlerts({ alerts: [{}] });

  await pressControl('switch', /USD/);

  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(getServerAlerts()).toMatchObject([{ state: 'paused' }]);
});

it("shows the server's reason for a refusal until a foreground sync succeeds", async () => {
  const routes = { 'POST /alerts': () => ({ status: 409, body: { code: 'pair_unavailable' } }) };
  const { server, services } = await renderAlerts({ alerts: [{}], routes });
  expect(screen.getByText('The server has no rate for this pair.')).toBeOnTheScreen();

  Object.assign(services.serverConnection.routes, server.routes);
  await enterForeground(services);

  expect(screen.getByText('Active')).toBeOnTheScreen();
});

describe('Enable notifications', () => {
  it('opens the system settings after a denial', async () => {
    const { services } = await renderAlerts({
      alerts: [{}],
      controls: { push: { permission: 'denied' } },
    });

    await pressControl('link', 'Enable notifications');

    expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('prompts while the system allows it, and resumes the alert', async () => {
    await renderAlerts({ alerts: [{}], controls: { push: { permission: 'requestable' } } });

    await pressControl('link', 'Enable notifications');

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });
});

describe('a Premium pair', () => {
  it('is locked from a lapse until the renewal', async () => {
    const { services } = await renderAlerts({ alerts: [EURO_ALERT], controls: PREMIUM_CONTROLS });
    await setControls(services, LAPSE_CONTROLS);
    expect(screen.getByText('Locked')).toBeOnTheScreen();

    await setControls(services, PREMIUM_CONTROLS);
    await enterForeground(services);

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('can be deleted while it is locked', async () => {
    await renderAlerts({ alerts: [EURO_ALERT] });

    await pressButton(/USD \/ EUR/);
    await pressButton('Delete alert');
    await pressButton('Delete');

    expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  it('counts simultaneous firings in one toast', async () => {
    const { server, services, getServerAlerts } = await renderAlerts({ alerts: [{}, {}] });

    act(() =>
      getServerAlerts().forEach(({ id }) => sendServerEvent(services, server.fireAlert(id))),
    );
    await advanceTime();

    expect(screen.getByText(/^2 alerts just fired/)).toBeOnTheScreen();
  });

  it('opens the alert whose notification launched the app', async () => {
    const alert = createPendingAlert({ rule: createOnceRule('18.25') });
    const push = { tappedNotification: { alertId: alert.id } };

    await renderApp({ setupSql: createAlertSql([alert]), controls: { push } });

    expect(screen.getByLabelText('Target rate')).toHaveDisplayValue('18.25');
  });

  it('opens the list if that alert has been deleted', async () => {
    await renderApp({ controls: { push: { tappedNotification: { alertId: 'deleted' } } } });

    expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
  });
});
