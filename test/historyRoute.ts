import { addCalendarDays } from '../src/domain/time/calendarDate';

/** Returns one chart point per item of `values`, on consecutive days from `startDate`. */
export function createDailyPoints(startDate, values) {
  return values.map((value, index) => ({ date: addCalendarDays(startDate, index), value }));
}

export function createDailyCloses(startDate, prices) {
  return createDailyPoints(startDate, prices).map(({ date, value }) => ({
    date,
    close: String(value),
  }));
}

/** A `GET /history` handler that carries in the previous close, as the server does. */
export function createHistoryRoute(closesByAssetCode) {
  return ({ params: { asset, quote, startDate } }) => {
    const closes = closesByAssetCode[asset] ?? [];
    const firstDate = closes.findLast(({ date }) => date <= startDate)?.date ?? startDate;
    const body = closes
      .filter(({ date }) => date >= firstDate)
      .map((close) => ({ assetCode: asset, quote, ...close }));
    return { body };
  };
}
