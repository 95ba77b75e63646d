import { screen } from '@testing-library/react-native';
import { LAPSE_CONTROLS, PREMIUM_CONTROLS } from '../factories';
import { enterForeground, openTab, pressButton, renderApp, setControls } from '../renderApp';

const PAIRED_CONTROLS = { watchBridge: { pairing: 'ready' } };

const getLastPayload = (services) => services.watchBridge.controls.getState().lastPayload;

describe('acceptance check 12: Watch gating', () => {
  it('sends a payload without Premium from a Free phone', async () => {
    const services = await renderApp({ controls: PAIRED_CONTROLS });

    expect(getLastPayload(services)).toMatchObject({ isPremium: false, premiumValidUntil: null });
  });

  it('sends Premium, valid for 7 days, after a purchase', async () => {
    const services = await renderApp({ controls: PAIRED_CONTROLS });
    await openTab('Settings');
    await pressButton(/Apple Watch/);
    await pressButton('Get Premium');

    await pressButton(/^Subscribe/);

    expect(getLastPayload(services)).toMatchObject({
      isPremium: true,
      premiumValidUntil: Date.parse('2027-01-15T12:00:00Z'),
    });
  });

  it('sends a payload without Premium after a lapse', async () => {
    const services = await renderApp({ controls: { ...PAIRED_CONTROLS, ...PREMIUM_CONTROLS } });
    expect(getLastPayload(services).isPremium).toBe(true);

    await setControls(services, LAPSE_CONTROLS);

    expect(getLastPayload(services).isPremium).toBe(false);
  });

  it('sends a payload without Premium after 8 days offline', async () => {
    const services = await renderApp({ controls: { ...PAIRED_CONTROLS, ...PREMIUM_CONTROLS } });
    await setControls(services, { networkMonitor: { isOnline: false } });

    await enterForeground(services, 8 * 24);

    expect(getLastPayload(services).isPremium).toBe(false);
  });
});

describe('analytics consent on the watch', () => {
  it('turns on the setting on the phone and returns in the next payload', async () => {
    const services = await renderApp({ controls: PAIRED_CONTROLS });
    await openTab('Settings');

    await setControls(services, {
      watchBridge: { lastMessage: { kind: 'consent', analyticsConsent: 'granted' } },
    });

    expect(screen.getByRole('switch', { name: 'Share usage data' })).toBeChecked();
    expect(getLastPayload(services).analyticsConsent).toBe('granted');
  });
});
