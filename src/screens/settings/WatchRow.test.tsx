import { screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp, setControls } from '../../../test/renderApp';

async function openSettings(watchBridge) {
  const services = await renderApp({ controls: { watchBridge } });
  await openTab('Settings');
  return services;
}

it.each([
  ['Not paired', { pairing: 'notPaired' }],
  ['App not installed', { pairing: 'appNotInstalled' }],
  ['Waiting to sync', { pairing: 'ready', sendOutcome: 'queued' }],
  ['Synced: 12:00', { pairing: 'ready' }],
])('shows the status "%s"', async (expectedText, watchControls) => {
  await openSettings(watchControls);

  expect(screen.getByRole('button', { name: expectedText })).toHaveTextContent(/Apple Watch/);
});

it('is hidden on a device that cannot pair with a watch', async () => {
  await openSettings({ isSupported: false });

  expect(screen.queryByText('Apple Watch')).not.toBeOnTheScreen();
});

it('syncs after Retry', async () => {
  const services = await openSettings({ pairing: 'ready', sendOutcome: 'failed' });
  await pressButton('Sync failed');
  await setControls(services, { watchBridge: { sendOutcome: 'delivered' } });

  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'Synced: 12:00' })).toBeOnTheScreen();
});

it('reports a Retry that fails', async () => {
  await openSettings({ pairing: 'ready', sendOutcome: 'failed' });
  await pressButton('Sync failed');

  await pressButton('Retry');

  // Queries skip the siblings of a modal sheet, such as the toast.
  expect(screen.getByText(/Still can't sync/, { includeHiddenElements: true })).toBeOnTheScreen();
});
