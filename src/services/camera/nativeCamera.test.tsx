import { act, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createRef } from 'react';
import { nativeCamera } from './nativeCamera';

const mockImage = { uri: 'file:///cache/Camera/1.jpg', width: 3024, height: 4032 };
const mockDirectoryPaths = new Set();

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn() },
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => mockImage;
    render = () => null;
  },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: jest.fn((parent, name) => ({
    exists: mockDirectoryPaths.has(`${parent}/${name}`),
    delete: () => mockDirectoryPaths.delete(`${parent}/${name}`),
  })),
}));

function renderPreview() {
  const sessionRef = createRef();
  const onUnavailable = jest.fn();
  render(<nativeCamera.Preview sessionRef={sessionRef} isTorchOn onUnavailable={onUnavailable} />);
  return { sessionRef, onUnavailable, viewProps: screen.UNSAFE_getByType(CameraView).props };
}

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expected) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await nativeCamera.getPermission()).toBe(expected);
});

it('provides a session only once the camera is ready', async () => {
  const { sessionRef, viewProps } = renderPreview();
  expect(sessionRef.current).toBeNull();

  act(viewProps.onCameraReady);

  expect(await sessionRef.current.captureImage()).toEqual(mockImage);
});

it('reports a mount error as unavailable', () => {
  const { onUnavailable, viewProps } = renderPreview();

  viewProps.onMountError({ message: 'Camera could not be started' });

  expect(onUnavailable).toHaveBeenCalled();
});

it.each([
  [{ canceled: false, assets: [mockImage] }, mockImage],
  [{ canceled: true, assets: null }, null],
])('maps the picker result %j to %j', async (result, expected) => {
  launchImageLibraryAsync.mockResolvedValue(result);

  expect(await nativeCamera.pickImage()).toEqual(expected);
});

it('deletes only the cache directories of the camera and the picker', async () => {
  mockDirectoryPaths.add('cache/Camera').add('cache/ImagePicker').add('cache/DocumentPicker');

  await nativeCamera.deleteImages();

  expect([...mockDirectoryPaths]).toEqual(['cache/DocumentPicker']);
});
