import type { Camera } from '../../src/services/camera/Camera';

export function createFakeCamera(): Camera {
  return {};
}
