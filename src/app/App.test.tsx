import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../test/createTestServices';
import { launchApp, openTab, pressButton, renderApp } from '../../test/renderApp';

jest.mock('../screens/settings/SettingsScreen', () => ({
  SettingsScreen() {
    throw new Error('render failed');
  },
}));

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

describe('when the database fails to open', () => {
  async function launchWithOneFailure() {
    const services = await createTestServices({ settings: { layout: 'classic' } });
    jest
      .spyOn(services.database, 'openConnection')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await launchApp(services);
  }

  it('says that nothing was deleted', async () => {
    await launchWithOneFailure();

    expect(screen.getByText(/Nothing has been deleted/)).toBeOnTheScreen();
  });

  it('opens the stored data on Retry', async () => {
    await launchWithOneFailure();

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Swap currencies' })).toBeOnTheScreen();
  });
});

it('recovers from a screen that throws', async () => {
  await renderApp();
  await openTab('Settings');

  await pressButton('Retry');

  expect(screen.getByRole('tab', { name: 'Converter' })).toBeSelected();
});
