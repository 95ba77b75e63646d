import { createTestServices } from '../../test/createTestServices';
import { createTestStores } from '../../test/createTestStores';
import { createDailyCloses, createHistoryRoute } from '../../test/historyRoute';
import { MAX_CONCURRENT_DOWNLOADS } from './historyStore';

// The current date is 2027-01-08.
const BTC_CLOSES = createDailyCloses('2027-01-01', [1, 2, 3, 4, 5, 6, 7]);
const ASSET_CODES = ['BTC', 'ETH', 'EUR', 'GBP', 'JPY', 'MXN', 'RUB', 'CHF', 'BRL'];

function createRangeRequest(startDate, assetCodes = ['BTC']) {
  return { ranges: assetCodes.map((assetCode) => ({ assetCode, startDate })) };
}

async function createHistory(route = createHistoryRoute({ BTC: BTC_CLOSES })) {
  const services = await createTestServices({ routes: { 'GET /history': route } });
  const { history, device } = await createTestStores(services);
  const { routes, getRequests } = services.serverConnection;
  return {
    services,
    requestCloses: history.getState().requestCloses,
    disconnectDevice: () => device.setState({ isOnline: false }),
    setClockOffset: (offsetHours) => services.clock.controls.setState({ offsetHours }),
    setRoute: (newRoute) => Object.assign(routes, { 'GET /history': newRoute }),
    getStartDates: () => getRequests('GET /history').map(({ params }) => params.startDate),
  };
}

describe('reading', () => {
  it('returns only the requested range of a longer cache', async () => {
    const { requestCloses } = await createHistory();
    await requestCloses(createRangeRequest('2027-01-01'));

    const result = await requestCloses(createRangeRequest('2027-01-06'));

    expect(result).toEqual({ closesByAssetCode: { BTC: BTC_CLOSES.slice(5) }, status: 'ready' });
  });

  it('carries in the previous close, however old', async () => {
    const closes = createDailyCloses('2020-05-01', [1, 2]);
    const { requestCloses } = await createHistory(createHistoryRoute({ BTC: closes }));

    const result = await requestCloses(createRangeRequest('2027-01-01'));

    expect(result.closesByAssetCode.BTC).toEqual([closes[1]]);
  });

  it('returns the latest close on or before each date, once', async () => {
    const closes = [BTC_CLOSES[0], ...BTC_CLOSES.slice(3)];
    const { requestCloses } = await createHistory(createHistoryRoute({ BTC: closes }));

    const result = await requestCloses({
      dates: [
        { assetCode: 'BTC', dates: ['2026-06-01', '2027-01-02', '2027-01-03', '2027-01-06'] },
      ],
    });

    expect(result.closesByAssetCode.BTC).toEqual([BTC_CLOSES[0], BTC_CLOSES[5]]);
  });

  it('merges the dates and the range of one asset', async () => {
    const { requestCloses } = await createHistory();

    const result = await requestCloses({
      ...createRangeRequest('2027-01-07'),
      dates: [{ assetCode: 'BTC', dates: ['2027-01-02'] }],
    });

    expect(result.closesByAssetCode.BTC).toEqual([BTC_CLOSES[1], BTC_CLOSES[6]]);
  });

  it('passes the cached closes to onCacheRead before a download', async () => {
    const { requestCloses } = await createHistory();
    const onCacheRead = jest.fn();
    await requestCloses(createRangeRequest('2027-01-06'));

    await requestCloses(createRangeRequest('2027-01-01'), onCacheRead);

    expect(onCacheRead).toHaveBeenCalledWith({
      closesByAssetCode: { BTC: BTC_CLOSES.slice(5) },
      status: 'loading',
    });
  });

  it.each([
    ['2027-01-06', 'ready'],
    ['2027-01-01', 'offline'],
  ])(
    'serves the cache offline for a range from %s with the status %s',
    async (startDate, status) => {
      const { requestCloses, disconnectDevice } = await createHistory();
      await requestCloses(createRangeRequest('2027-01-06'));
      disconnectDevice();

      const result = await requestCloses(createRangeRequest(startDate));

      expect(result).toEqual({ closesByAssetCode: { BTC: BTC_CLOSES.slice(5) }, status });
    },
  );
});

describe('downloading', () => {
  it('makes no request for USD', async () => {
    const { requestCloses, getStartDates } = await createHistory();

    await requestCloses(createRangeRequest('2027-01-01', ['USD']));

    expect(getStartDates()).toEqual([]);
  });

  it('makes one request for simultaneous callers', async () => {
    const { requestCloses, getStartDates } = await createHistory();

    await Promise.all(
      ['2027-01-01', '2027-01-03'].map((date) => requestCloses(createRangeRequest(date))),
    );

    expect(getStartDates()).toEqual(['2027-01-01']);
  });

  it('does not repeat a request after a restart', async () => {
    const { services, requestCloses, getStartDates } = await createHistory();
    await requestCloses(createRangeRequest('1970-01-01'));

    const { history } = await createTestStores(services);
    await history.getState().requestCloses(createRangeRequest('1970-01-01'));

    expect(getStartDates()).toEqual(['1970-01-01']);
  });

  it('requests only the new close on the next day, and once within the hour', async () => {
    const { requestCloses, setClockOffset, getStartDates } = await createHistory();

    for (const offsetHours of [0, 24, 24.5]) {
      setClockOffset(offsetHours);
      await requestCloses(createRangeRequest('2027-01-01'));
    }

    expect(getStartDates()).toEqual(['2027-01-01', '2027-01-08']);
  });

  it('extends the cache to an earlier start date', async () => {
    const { requestCloses } = await createHistory();
    await requestCloses(createRangeRequest('2027-01-06'));

    const result = await requestCloses(createRangeRequest('2027-01-01'));

    expect(result.closesByAssetCode.BTC).toEqual(BTC_CLOSES);
  });

  const MONTH_CLOSES = createDailyCloses('2026-12-08', Array(31).fill(1));

  it.each([
    ['an empty reply', [], 0.25],
    ['a reply without the latest close', MONTH_CLOSES.slice(0, -1), 1],
    ['a reply without the first 20 days', MONTH_CLOSES.slice(20), 24],
    ['a reply without one day in the middle', MONTH_CLOSES.filter((_, index) => index !== 9), 168],
    ['an empty reply and a clock correction', [], -1],
  ])(
    'finds the closes that the server gains after %s',
    async (_description, firstCloses, offsetHours) => {
      const { requestCloses, setClockOffset, setRoute } = await createHistory(
        createHistoryRoute({ BTC: firstCloses }),
      );
      await requestCloses(createRangeRequest('2026-12-08'));
      setRoute(createHistoryRoute({ BTC: MONTH_CLOSES }));
      setClockOffset(offsetHours);

      const result = await requestCloses(createRangeRequest('2026-12-08'));

      expect(result.closesByAssetCode.BTC).toEqual(MONTH_CLOSES);
    },
  );

  it('stores more closes than SQLite accepts parameters for', async () => {
    const closes = createDailyCloses('1990-01-01', Array(12_000).fill('0.10'));
    const { requestCloses } = await createHistory(createHistoryRoute({ BTC: closes }));

    const result = await requestCloses(createRangeRequest('1970-01-01'));

    expect(result.closesByAssetCode.BTC).toEqual(closes);
  });

  it('limits the number of concurrent requests', async () => {
    let activeCount = 0;
    let maxActiveCount = 0;
    const { requestCloses } = await createHistory(async () => {
      activeCount += 1;
      maxActiveCount = Math.max(maxActiveCount, activeCount);
      await new Promise((resolve) => setTimeout(resolve));
      activeCount -= 1;
      return { body: [] };
    });

    await requestCloses(createRangeRequest('2027-01-01', ASSET_CODES));

    expect(maxActiveCount).toBe(MAX_CONCURRENT_DOWNLOADS);
  });
});

describe('failures', () => {
  it.each([
    ['status 500', { status: 500 }],
    ['an HTML page', { body: '<html></html>' }],
    ['a close of zero', { body: [{ date: '2027-01-01', close: '0.00' }] }],
    ['an invalid date', { body: [{ date: '2027-02-30', close: '1' }] }],
  ])('keeps the cached closes after %s', async (_description, reply) => {
    const { requestCloses, setRoute } = await createHistory();
    await requestCloses(createRangeRequest('2027-01-06'));
    setRoute(() => reply);

    const result = await requestCloses(createRangeRequest('2027-01-01'));

    expect(result).toEqual({ closesByAssetCode: { BTC: BTC_CLOSES.slice(5) }, status: 'failed' });
  });

  it('skips the queued assets when the server is unavailable', async () => {
    const { requestCloses, getStartDates } = await createHistory(() => ({ status: 503 }));

    await requestCloses(createRangeRequest('2027-01-01', ASSET_CODES));

    expect(getStartDates().length).toBeLessThanOrEqual(MAX_CONCURRENT_DOWNLOADS);
  });

  it('requests the other assets when the server rejects one', async () => {
    const { requestCloses, getStartDates } = await createHistory(({ params }) =>
      params.asset === 'BTC' ? { status: 422 } : { body: [] },
    );

    await requestCloses(createRangeRequest('2027-01-01', ASSET_CODES));

    expect(getStartDates()).toHaveLength(ASSET_CODES.length);
  });

  it('reports a failure when the cache cannot be read', async () => {
    const { services, requestCloses } = await createHistory();
    services.database.sqlite.exec('DROP TABLE closes');

    const result = await requestCloses(createRangeRequest('2027-01-01'));

    expect(result.status).toBe('failed');
  });
});
