import type { ChartMarker } from '../../domain/charts/chartMarkers';
import type { ChartPoint } from '../../domain/history/timeSeries';
import type { CalendarDate } from '../../domain/time/calendarDate';

/** What a `LineChart` shows. */
export interface ChartContent {
  /** Starts the screen reader's summary. */
  label: string;
  points: readonly ChartPoint[];
  /** Returns the exact figure of a point. `ChartPoint.value` is a float, and is never shown. */
  formatValue(date: CalendarDate): string;
  /** Returns a second line for the inspected point. */
  formatDetail?(date: CalendarDate): string | null;
  stepLine?: { label: string; points: readonly ChartPoint[] };
  referenceLine?: { label: string; value: number };
  markers?: readonly ChartMarker[];
}
