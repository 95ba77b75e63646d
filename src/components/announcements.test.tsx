import { NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ThemeContext } from '../providers/theme';
import { createTheme } from '../theme/theme';
import { Banner } from './Banner';
import { TextField } from './forms/TextField';

beforeEach(() => jest.useFakeTimers());

async function listAnnouncements(element) {
  AccessibilityInfo.announceForAccessibility.mockClear();
  render(
    <NavigationContainer>
      <ThemeContext value={createTheme('light')}>{element}</ThemeContext>
    </NavigationContainer>,
  );
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

it("announces a field's error", async () => {
  expect(await listAnnouncements(<TextField label="Name" error="Required" />)).toEqual([
    'Required',
  ]);
});

it('announces an error banner', async () => {
  expect(await listAnnouncements(<Banner tone="error" message="Failed" />)).toEqual(['Failed']);
});

it('does not announce a notice banner by default', async () => {
  expect(await listAnnouncements(<Banner message="Offline" />)).toEqual([]);
});
