import { screen } from '@testing-library/react-native';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../../test/renderApp';

async function openPicker() {
  const services = await renderApp();
  await pressButton('Change USD');
  return services;
}

it('finds a currency by country and marks it Premium', async () => {
  await openPicker();

  await enterText('Name, code or country', 'germany');

  expect(screen.getByRole('radio', { name: 'EUR' })).toHaveTextContent(/Premium/);
});

it('lists only coins under Crypto', async () => {
  await openPicker();

  await pressControl('radio', 'Crypto');

  expect(screen.getByText('Bitcoin')).toBeOnTheScreen();
  expect(screen.queryByText('US dollar')).toBeNull();
});

it('says when nothing matches', async () => {
  await openPicker();

  await enterText('Name, code or country', 'zzz');

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

it('lists a recent choice first, after a restart too', async () => {
  const services = await openPicker();
  await pressControl('radio', 'BTC');
  await restartApp(services);

  await pressButton('Change MXN');

  expect(screen.getAllByText(/^[A-Z]{3}$/)[0]).toHaveTextContent('BTC');
});
