import type { ChartPoint } from '../history/timeSeries';
import type { ChartScale } from './chartScale';

/** In points: about the size of a marker. */
const CELL_SIZE = 14;

export interface ChartMarker extends ChartPoint {
  kind: 'buy' | 'sell';
}

export function filterMarkersInRange(
  markers: readonly ChartMarker[],
  points: readonly ChartPoint[],
): ChartMarker[] {
  const firstDate = points[0]!.date;
  const lastDate = points[points.length - 1]!.date;
  return markers.filter(({ date }) => date >= firstDate && date <= lastDate);
}

/** Keeps one marker of each kind per grid cell, which bounds their count by the chart's size. */
export function mergeMarkers(markers: readonly ChartMarker[], scale: ChartScale): ChartMarker[] {
  const markerByCell = new Map<string, ChartMarker>();
  for (const marker of markers) {
    const column = Math.round(scale.getX(marker.date) / CELL_SIZE);
    const row = Math.round(scale.getY(marker.value) / CELL_SIZE);
    markerByCell.set(`${marker.kind} ${column} ${row}`, marker);
  }
  return [...markerByCell.values()];
}
