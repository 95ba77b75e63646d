import { screen } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { LAPSE_CONTROLS, PREMIUM_CONTROLS } from '../../../test/factories';
import {
  enterForeground,
  openTab,
  pressButton,
  pressControl,
  pressKeys,
  renderApp,
  restartApp,
  setControls,
} from '../../../test/renderApp';
import { DARK_COLORS } from '../../theme/colors';

async function renderSettings(options) {
  const services = await renderApp(options);
  await openTab('Settings');
  return services;
}

async function chooseOption(rowName, optionName) {
  await pressButton(rowName);
  await pressControl('radio', optionName);
}

it('keeps the chosen language across a restart', async () => {
  const services = await renderSettings();
  await chooseOption('Language', 'Русский');

  await restartApp(services);

  expect(screen.getByRole('tab', { name: 'Настройки' })).toBeOnTheScreen();
});

it('applies the Dark appearance to the window', async () => {
  await renderSettings();

  await chooseOption('Appearance', 'Dark');

  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(DARK_COLORS.background);
});

it('switches the converter to the classic layout', async () => {
  await renderSettings();

  await chooseOption('Layout', 'Classic');
  await openTab('Converter');

  expect(screen.getByRole('button', { name: 'Swap currencies' })).toBeOnTheScreen();
});

it('reports a setting that could not be saved', async () => {
  const services = await renderSettings();
  services.database.sqlite.pragma('query_only = ON');

  await chooseOption('Layout', 'Classic');

  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
});

describe('Premium', () => {
  it.each([
    ['none', 'Get every currency with Premium'],
    ['active', 'Active until 8 Jan 2028'],
    ['familyShared', 'Shared by your family until 8 Jan 2028'],
    ['expired', 'Premium has ended. Your records are kept.'],
  ])('describes the subscription state %s', async (subscription, expectedText) => {
    await renderSettings({ controls: { billing: { subscription } } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('allows the next refresh after one hour', async () => {
    await renderSettings({ controls: PREMIUM_CONTROLS });

    await pressButton('Refresh rates');

    expect(screen.getByText('Next refresh today at 13:00')).toBeOnTheScreen();
  });

  it.each([
    ['MX', '1,710.00 MXN'],
    ['ES', '1.710,00 MXN'],
  ])('formats Spanish numbers in the region %s as %s', async (regionCode, expectedLabel) => {
    await renderApp({ controls: PREMIUM_CONTROLS, locale: { languageCode: 'es', regionCode } });

    await pressKeys('100');

    expect(screen.getByRole('radio', { name: expectedLabel })).toBeOnTheScreen();
  });

  it('uses the plain format while local formatting is off', async () => {
    await renderSettings({ controls: PREMIUM_CONTROLS });
    await pressControl('switch', 'Local number format');
    await openTab('Converter');

    await pressKeys('100');

    expect(screen.getByRole('radio', { name: '1710.00 MXN' })).toBeOnTheScreen();
  });

  it('replaces a Premium display currency with USD only during a lapse', async () => {
    const services = await renderSettings({ controls: PREMIUM_CONTROLS });
    await chooseOption('Display currency', 'EUR');

    await setControls(services, LAPSE_CONTROLS);
    expect(screen.getByRole('button', { name: 'Display currency' })).toHaveTextContent(/USD/);

    await setControls(services, PREMIUM_CONTROLS);
    await enterForeground(services);
    expect(screen.getByRole('button', { name: 'Display currency' })).toHaveTextContent(/EUR/);
  });
});

describe('Delete my data from the server', () => {
  async function confirmDeletion(options) {
    const services = await renderSettings({
      settings: { analyticsConsent: 'granted' },
      ...options,
    });
    await pressButton('Delete my data from the server');
    await pressButton('Delete');
    return services;
  }

  it('sends the request with the stored install id', async () => {
    const services = await confirmDeletion();

    const [request] = services.serverConnection.getRequests('DELETE /installation');
    expect(request.headers['X-Install-Id']).toBe(await services.secureStorage.getItem('installId'));
  });

  it('turns usage data off', async () => {
    await confirmDeletion();

    expect(screen.getByRole('switch', { name: 'Share usage data' })).not.toBeChecked();
  });

  it('stays open with the cause when the server fails', async () => {
    await confirmDeletion({ routes: { 'DELETE /installation': () => ({ status: 503 }) } });

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn't reach the server/);
  });
});
