import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderAlerts } from '../alertScreens';
import { sendServerEvent } from '../alertServer';
import { advanceTime, enterText, pressButton } from '../renderApp';

describe('acceptance check 10: Once alert', () => {
  it('shows one notification and Fired, although the WebSocket and the push both report it', async () => {
    const { server, services } = await renderAlerts();
    await pressButton('New alert');
    await enterText('Target rate', '17.5');
    await pressButton('Save alert');
    // Every toast is announced, so the announcements count the toasts.
    const announceToast = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    const event = server.fireAlert();
    act(() => sendServerEvent(services, event));
    await advanceTime(10_000);
    act(() => services.push.emitNotification(event));
    await advanceTime();

    expect(announceToast.mock.calls).toEqual([['USD/MXN: Rose to your target.']]);
    expect(screen.getByText('Fired')).toBeOnTheScreen();
  });
});
