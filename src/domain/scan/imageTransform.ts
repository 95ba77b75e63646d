import type { Box } from './scanResult';

type Size = Pick<Box, 'width' | 'height'>;

/** Maps image pixels to view coordinates: multiply by `scale`, then add the offset. */
export interface ImageTransform {
  scale: number;
  offsetX: number;
  offsetY: number;
}

/** Centres an image so that it covers the view, as the camera preview does. */
export function getCoverTransform(imageSize: Size, viewSize: Size): ImageTransform {
  const scale = Math.max(viewSize.width / imageSize.width, viewSize.height / imageSize.height);
  return {
    scale,
    offsetX: (viewSize.width - imageSize.width * scale) / 2,
    offsetY: (viewSize.height - imageSize.height * scale) / 2,
  };
}

/** Shrinks and moves `transform` just enough to bring `imageBox` inside `visibleArea`. */
export function revealBox(
  transform: ImageTransform,
  imageBox: Box,
  visibleArea: Box,
): ImageTransform {
  const scale = Math.min(
    transform.scale,
    visibleArea.width / imageBox.width,
    visibleArea.height / imageBox.height,
  );
  const { x, y } = transformBox(imageBox, transform);
  const maxX = visibleArea.x + visibleArea.width - imageBox.width * scale;
  const maxY = visibleArea.y + visibleArea.height - imageBox.height * scale;
  return {
    scale,
    offsetX: clampValue(x, visibleArea.x, maxX) - imageBox.x * scale,
    offsetY: clampValue(y, visibleArea.y, maxY) - imageBox.y * scale,
  };
}

export function transformBox(box: Box, { scale, offsetX, offsetY }: ImageTransform): Box {
  return {
    x: box.x * scale + offsetX,
    y: box.y * scale + offsetY,
    width: box.width * scale,
    height: box.height * scale,
  };
}

function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}
