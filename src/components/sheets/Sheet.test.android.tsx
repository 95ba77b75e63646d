import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { openTab, pressButton, renderApp } from '../../../test/renderApp';

it('closes on the back button without leaving the screen', async () => {
  await renderApp();
  await openTab('Settings');
  await pressButton('Language');

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.queryByText('Español')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});
