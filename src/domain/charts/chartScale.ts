import { getDayNumber } from '../history/dayNumber';
import { type ChartPoint, findLatestItem } from '../history/timeSeries';
import { addCalendarDays, type CalendarDate } from '../time/calendarDate';
import type { ValueRange } from './valueAxis';

/** The edges of the drawing area, in points from the chart's top left corner. */
export interface PlotBounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface ChartScale {
  bounds: PlotBounds;
  dayCount: number;
  getX(date: CalendarDate): number;
  getY(value: number): number;
  /** Returns the series' day that is nearest to `x`. */
  getDate(x: number): CalendarDate;
  /** Returns the point of that day, or the previous point if the day has none. */
  findPoint(x: number): ChartPoint;
}

/** `points` must hold at least two dates. */
export function createChartScale(
  points: readonly ChartPoint[],
  { min, max }: ValueRange,
  bounds: PlotBounds,
): ChartScale {
  const { left, right, top, bottom } = bounds;
  const firstDate = points[0]!.date;
  const firstDay = getDayNumber(firstDate);
  const dayCount = getDayNumber(points[points.length - 1]!.date) - firstDay;

  function getDate(x: number): CalendarDate {
    const fraction = Math.min(Math.max((x - left) / (right - left), 0), 1);
    return addCalendarDays(firstDate, Math.round(fraction * dayCount));
  }

  return {
    bounds,
    dayCount,
    getX: (date) => left + ((getDayNumber(date) - firstDay) / dayCount) * (right - left),
    getY: (value) => bottom - ((value - min) / (max - min)) * (bottom - top),
    getDate,
    findPoint: (x) => findLatestItem(points, getDate(x))!,
  };
}
