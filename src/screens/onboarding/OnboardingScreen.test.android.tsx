import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { pressButton, renderApp } from '../../../test/renderApp';

it('returns to the previous step on the back button', async () => {
  await renderApp({ settings: { isOnboardingComplete: false } });
  await pressButton('Continue');
  await pressButton('Allow');

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.getByRole('heading', { name: 'Help improve Kurso?' })).toBeOnTheScreen();
});
