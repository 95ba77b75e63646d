import type { ChartPoint } from '../history/timeSeries';

/**
 * Returns at most `maxCount` of `points`, in order: the first, the last, and the lowest and highest
 * of each equal bucket between them. Peaks therefore keep their height and date.
 */
export function downsamplePoints(points: readonly ChartPoint[], maxCount: number): ChartPoint[] {
  if (points.length <= maxCount) return [...points];

  const innerPoints = points.slice(1, -1);
  const bucketSize = Math.ceil(innerPoints.length / Math.floor((maxCount - 2) / 2));
  const sampledPoints: ChartPoint[] = [];
  for (let index = 0; index < innerPoints.length; index += bucketSize) {
    const bucket = innerPoints.slice(index, index + bucketSize);
    const { low, high } = findExtremePoints(bucket);
    sampledPoints.push(...bucket.filter((point) => point === low || point === high));
  }
  return [points[0]!, ...sampledPoints, points[points.length - 1]!];
}

/** `points` must not be empty. */
export function findExtremePoints(
  points: readonly ChartPoint[],
): Record<'low' | 'high', ChartPoint> {
  return {
    low: points.reduce((low, point) => (point.value < low.value ? point : low)),
    high: points.reduce((high, point) => (point.value > high.value ? point : high)),
  };
}
