import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createTestServices } from '../../../test/createTestServices';
import { launchApp, openTab, pressButton, pressControl } from '../../../test/renderApp';
import { nativeDateTimePicker } from './nativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

it("sets a time field through the platform's picker", async () => {
  await launchApp({ ...(await createTestServices()), dateTimePicker: nativeDateTimePicker });
  await openTab('Alerts');
  await pressButton('New alert');
  await pressControl('radio', 'Daily');

  await pressButton('Time of day: 09:00');
  const [options] = Platform.select({ ios: SystemPicker, android: DateTimePickerAndroid.open }).mock
    .lastCall;
  act(() => options.onValueChange({ nativeEvent: {} }, new Date(2027, 0, 8, 18, 5)));
  if (Platform.OS === 'ios') await pressButton('Done');

  expect([options.mode, options.value.getHours()]).toEqual(['time', 9]);
  expect(screen.getByRole('button', { name: 'Time of day: 18:05' })).toBeOnTheScreen();
});
