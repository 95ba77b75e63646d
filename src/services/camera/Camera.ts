import type { ComponentType, Ref } from 'react';

/** 'denied' means that the system no longer prompts, so only its settings can grant access. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied';

/** A temporary image file. Its size is in pixels, after the EXIF rotation. */
export interface StillImage {
  uri: string;
  width: number;
  height: number;
}

export interface CameraSession {
  captureImage(): Promise<StillImage>;
}

export interface CameraPreviewProps {
  /** Holds null until the camera is ready to capture. */
  sessionRef: Ref<CameraSession | null>;
  isTorchOn: boolean;
  /** Called if the device has no camera, or if the camera cannot start. */
  onUnavailable(): void;
}

/** The sources of images to scan: the back camera and the photo library. */
export interface Camera {
  /** Fills its parent. The camera runs while this component is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
  /** Fills its parent with `image`. */
  ImageView: ComponentType<{ image: StillImage }>;
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Copies an image from the system picker, which needs no permission. Null if cancelled. */
  pickImage(): Promise<StillImage | null>;
  /** Deletes every captured image and every copy of a picked one. */
  deleteImages(): Promise<void>;
}
