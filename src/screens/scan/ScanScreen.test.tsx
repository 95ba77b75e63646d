import { fireEvent, screen } from '@testing-library/react-native';
import { PREMIUM_CONTROLS } from '../../../test/factories';
import {
  advanceTime,
  enterForeground,
  openTab,
  pressButton,
  pressControl,
  setControls,
} from '../../../test/renderApp';
import { openScanTab } from '../../../test/scanHelpers';

const queryPreview = () => screen.queryByTestId('camera-preview', { includeHiddenElements: true });

it('requests the permission only when the user turns on the camera', async () => {
  await openScanTab({ camera: { permission: 'undetermined' } });
  expect(queryPreview()).toBeNull();

  await pressButton('Turn on the camera');

  expect(queryPreview()).not.toBeNull();
});

it('links to the system settings when the permission is denied', async () => {
  const { links } = await openScanTab({ camera: { permission: 'denied' } });

  await pressButton('Open Settings');

  expect(links.openSystemSettings).toHaveBeenCalled();
});

it('starts the camera after the permission is granted in the system settings', async () => {
  const services = await openScanTab({ camera: { permission: 'denied' } });
  await setControls(services, {
    appLifecycle: { isForeground: false },
    camera: { permission: 'granted' },
  });

  await enterForeground(services);

  expect(queryPreview()).not.toBeNull();
});

it('scans a saved image on a device without a camera', async () => {
  await openScanTab({ camera: { hardware: 'missing' } });
  expect(screen.getByText('No camera available')).toBeOnTheScreen();

  await pressButton('Choose image');

  expect(screen.getByText('4 of 5 scans left today')).toBeOnTheScreen();
});

it('stops the camera on another tab', async () => {
  await openScanTab();

  await openTab('Converter');

  expect(queryPreview()).toBeNull();
});

it('keeps the torch on only until the user leaves the tab', async () => {
  await openScanTab();
  await pressControl('switch', 'Flashlight');
  expect(screen.getByTestId('camera-torch')).toBeOnTheScreen();

  await openTab('Converter');
  await openTab('Scan');

  expect(screen.queryByTestId('camera-torch')).toBeNull();
});

it('counts a double tap on capture once', async () => {
  await openScanTab();
  const shutter = screen.getByRole('button', { name: 'Capture' });

  fireEvent.press(shutter);
  fireEvent.press(shutter);
  await advanceTime();

  expect(screen.getByText('4 of 5 scans left today')).toBeOnTheScreen();
});

it('reports a failed capture', async () => {
  await openScanTab({ camera: { hardware: 'captureFails' } });

  await pressButton('Capture');

  expect(screen.getByText("Couldn't take the photo. Try again.")).toBeOnTheScreen();
});

it('deletes an image left by the previous launch', async () => {
  const { camera } = await openScanTab({ camera: { fileCount: 1 } });

  expect(camera.controls.getState().fileCount).toBe(0);
});

it('has no limit and no counter on Premium', async () => {
  await openScanTab({ usedCount: 5, controls: PREMIUM_CONTROLS });

  await pressButton('Capture');

  expect(screen.getByText('MX$222.13')).toBeOnTheScreen();
  expect(screen.queryByText(/scans left/)).toBeNull();
});
