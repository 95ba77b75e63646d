import { CameraView, Camera as ExpoCamera, type PermissionResponse } from 'expo-camera';
import { Directory, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import type {
  Camera,
  CameraPermission,
  CameraPreviewProps,
  CameraSession,
  StillImage,
} from './Camera';

const JPEG_QUALITY = 0.8;
/** The subdirectories of the cache that expo-camera and expo-image-picker write to. */
const IMAGE_DIRECTORY_NAMES = ['Camera', 'ImagePicker'];

function NativePreview({ sessionRef, isTorchOn, onUnavailable }: CameraPreviewProps): ReactNode {
  const viewRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);

  useImperativeHandle<CameraSession | null, CameraSession | null>(sessionRef, () => {
    const view = viewRef.current;
    if (!isReady || view === null) return null;
    return {
      captureImage: () => view.takePictureAsync({ quality: JPEG_QUALITY, shutterSound: false }),
    };
  }, [isReady]);

  return (
    <CameraView
      ref={viewRef}
      enableTorch={isReady && isTorchOn}
      style={StyleSheet.absoluteFill}
      onCameraReady={() => setIsReady(true)}
      onMountError={onUnavailable}
    />
  );
}

function NativeImageView({ image }: { image: StillImage }): ReactNode {
  return <Image source={{ uri: image.uri }} style={StyleSheet.absoluteFill} />;
}

function readPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const nativeCamera: Camera = {
  Preview: NativePreview,
  ImageView: NativeImageView,
  getPermission: async () => readPermission(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () => readPermission(await ExpoCamera.requestCameraPermissionsAsync()),

  async pickImage() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets?.[0] ?? null;
  },

  async deleteImages() {
    for (const name of IMAGE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
