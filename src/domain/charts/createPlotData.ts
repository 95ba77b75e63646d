import type { ChartPoint } from '../history/timeSeries';
import { type ChartMarker, filterMarkersInRange } from './chartMarkers';
import { downsamplePoints } from './downsamplePoints';
import { getValueRange, type ValueRange } from './valueAxis';

/** A 2-point line on a phone shows no finer detail. */
const MAX_POINT_COUNT = 220;

interface Overlays {
  stepPoints?: readonly ChartPoint[];
  referenceValue?: number;
  markers?: readonly ChartMarker[];
}

export interface OverlayLine {
  points: ChartPoint[];
  /** A line that is wholly above or below the value range is not visible. */
  position: 'above' | 'below' | 'inside';
}

export interface PlotData {
  points: ChartPoint[];
  valueRange: ValueRange;
  lines: Record<'step' | 'reference', OverlayLine | null>;
  /** A marker outside `valueRange`, such as a gift at a price of zero, is moved to its edge. */
  markers: ChartMarker[];
}

/** Reduces a series of at least two points, and its overlays, to what a chart draws. */
export function createPlotData(
  allPoints: readonly ChartPoint[],
  { stepPoints: allStepPoints = [], referenceValue, markers: allMarkers = [] }: Overlays,
): PlotData {
  const points = downsamplePoints(allPoints, MAX_POINT_COUNT);
  const stepPoints = downsamplePoints(removeRepeatedValues(allStepPoints), MAX_POINT_COUNT);
  const markers = filterMarkersInRange(allMarkers, points);
  const referencePoints =
    referenceValue === undefined
      ? []
      : [points[0]!, points[points.length - 1]!].map(({ date }) => ({
          date,
          value: referenceValue,
        }));
  const valueRange = getValueRange(
    points.map((point) => point.value),
    [...stepPoints, ...referencePoints, ...markers].map((point) => point.value),
  );

  const lines = {
    step: createOverlayLine(stepPoints, valueRange),
    reference: createOverlayLine(referencePoints, valueRange),
  };
  const clampedMarkers = markers.map((marker) => ({
    ...marker,
    value: Math.min(Math.max(marker.value, valueRange.min), valueRange.max),
  }));
  return { points, valueRange, lines, markers: clampedMarkers };
}

/** A step line needs only its ends and its changes, which then keep their exact dates. */
function removeRepeatedValues(points: readonly ChartPoint[]): ChartPoint[] {
  return points.filter(
    (point, index) => point.value !== points[index - 1]?.value || index === points.length - 1,
  );
}

function createOverlayLine(points: ChartPoint[], { min, max }: ValueRange): OverlayLine | null {
  if (points.length === 0) return null;
  if (points.every((point) => point.value > max)) return { points, position: 'above' };
  if (points.every((point) => point.value < min)) return { points, position: 'below' };
  return { points, position: 'inside' };
}
