import { type ReactNode, useEffect, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import type {
  Camera,
  CameraPermission,
  CameraPreviewProps,
  StillImage,
} from '../../src/services/camera/Camera';
import { SampleImageView } from '../scanSamples/SampleImageView';
import { createSampleImage, type SampleName } from '../scanSamples/sampleImages';
import type { Fake } from './Fake';

const TORCH_STYLE = { backgroundColor: 'rgba(255, 250, 230, 0.2)' };

interface CameraControls {
  /** What the camera sees and the picker returns. */
  sample: SampleName;
  permission: CameraPermission;
  /** The user's choice in the permission prompt. */
  promptResult: CameraPermission;
  hardware: 'working' | 'captureFails' | 'missing';
  pickerOutcome: 'picked' | 'cancelled' | 'failed';
  /** The images that the app has received and not yet deleted. */
  fileCount: number;
}

export function createFakeCamera(): Fake<Camera, CameraControls> {
  const controls = createStore<CameraControls>(() => ({
    sample: 'dollarTag',
    permission: 'undetermined',
    promptResult: 'granted',
    hardware: 'working',
    pickerOutcome: 'picked',
    fileCount: 0,
  }));

  function createImageFile(): StillImage {
    controls.setState(({ fileCount }) => ({ fileCount: fileCount + 1 }));
    return createSampleImage(controls.getState().sample);
  }

  async function captureImage(): Promise<StillImage> {
    const { hardware } = controls.getState();
    if (hardware !== 'working') throw new Error(`capture failed: hardware=${hardware}`);
    return createImageFile();
  }

  function Preview({ sessionRef, isTorchOn, onUnavailable }: CameraPreviewProps): ReactNode {
    const sample = useStore(controls, (state) => state.sample);
    const isMissing = useStore(controls, (state) => state.hardware === 'missing');
    useImperativeHandle(sessionRef, () => ({ captureImage }), []);
    useEffect(() => {
      if (isMissing) onUnavailable();
    }, [isMissing, onUnavailable]);

    return (
      <View testID="camera-preview" style={StyleSheet.absoluteFill}>
        <SampleImageView image={createSampleImage(sample)} />
        {isTorchOn && <View testID="camera-torch" style={[StyleSheet.absoluteFill, TORCH_STYLE]} />}
      </View>
    );
  }

  return {
    controls,
    Preview,
    ImageView: SampleImageView,
    getPermission: async () => controls.getState().permission,

    async requestPermission() {
      const { permission, promptResult } = controls.getState();
      if (permission === 'undetermined') controls.setState({ permission: promptResult });
      return controls.getState().permission;
    },

    async pickImage() {
      const { pickerOutcome } = controls.getState();
      if (pickerOutcome === 'failed') throw new Error('picker failed: pickerOutcome=failed');
      return pickerOutcome === 'picked' ? createImageFile() : null;
    },

    deleteImages: async () => controls.setState({ fileCount: 0 }),
  };
}
