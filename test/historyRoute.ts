import { addCalendarDays } from '../src/domain/time/calendarDate';

/** Returns one close per item of `prices`, on consecutive days from `startDate`. */
export function createDailyCloses(startDate, prices) {
  return prices.map((price, index) => ({
    date: addCalendarDays(startDate, index),
    close: String(price),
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
