import { createTestServices } from '../../test/createTestServices';
import { createTestStores } from '../../test/createTestStores';

const EXHAUSTED_ALLOWANCE = {
  documents: { scan: { usage: { localDate: '2027-01-08', successCount: 5 } } },
};

async function createFixture(options) {
  const services = await createTestServices(options);
  const { getState } = (await createTestStores(services)).scan;
  const scanImage = () => getState().scanImage(services.camera.pickImage);
  const setLocalTime = (text) =>
    jest.spyOn(services.clock, 'getCurrentTime').mockReturnValue(new Date(text));
  return { services, getState, scanImage, setLocalTime };
}

async function restartStore(services) {
  return (await createTestStores(services)).scan;
}

it.each([
  ['dollarTag', '12.99', 'USD'],
  ['russianTag', '249.9', 'RUB'],
  ['euroTag', '8.45', 'EUR'],
  ['mexicanReceipt', '301.6', 'USD'],
])('reads %s as %s %s', async (sample, expectedAmount, expectedCode) => {
  const { getState, scanImage } = await createFixture({ controls: { camera: { sample } } });

  await scanImage();

  const [{ amount, currencyCode }] = getState().scan.candidates;
  expect([amount.toFixed(), currencyCode]).toEqual([expectedAmount, expectedCode]);
});

it('keeps the image file until the scan is reset', async () => {
  const { services, getState, scanImage } = await createFixture();
  await scanImage();
  expect(services.camera.controls.getState().fileCount).toBe(1);

  getState().resetScan();

  expect(services.camera.controls.getState().fileCount).toBe(0);
});

describe('allowance', () => {
  it.each([
    ['no price', { camera: { sample: 'blankWall' } }, 'noPrice'],
    ['a recognizer error', { textRecognizer: { isFailing: true } }, 'unreadable'],
    ['a cancelled picker', { camera: { pickerOutcome: 'cancelled' } }, 'idle'],
    ['a picker error', { camera: { pickerOutcome: 'failed' } }, 'idle'],
  ])('counts no scan after %s', async (_cause, controls, status) => {
    const { getState, scanImage } = await createFixture({ controls });

    await scanImage();

    expect(getState()).toMatchObject({ scan: { status }, saved: { usage: null } });
  });

  it('keeps the count across a restart', async () => {
    const { services, scanImage } = await createFixture();
    await scanImage();

    const store = await restartStore(services);

    expect(store.getState().saved.usage.successCount).toBe(1);
  });

  it('stays exhausted one second before local midnight', async () => {
    const { scanImage, setLocalTime } = await createFixture(EXHAUSTED_ALLOWANCE);
    setLocalTime('2027-01-08T23:59:59');

    expect(await scanImage()).toBe('limitReached');
  });

  it('starts a new count at local midnight', async () => {
    const { getState, scanImage, setLocalTime } = await createFixture(EXHAUSTED_ALLOWANCE);
    setLocalTime('2027-01-09T00:00:00');

    await scanImage();

    expect(getState().saved.usage).toEqual({ localDate: '2027-01-09', successCount: 1 });
  });

  it('stays exhausted when the clock is moved back a day', async () => {
    const { scanImage, setLocalTime } = await createFixture(EXHAUSTED_ALLOWANCE);
    setLocalTime('2027-01-07T12:00:00');

    expect(await scanImage()).toBe('limitReached');
  });
});

describe('the currency of $', () => {
  it('applies a correction to scans after a restart', async () => {
    const { services, getState } = await createFixture();
    getState().recordCurrencyCorrection({ isBareDollar: true }, 'MXN');
    const store = await restartStore(services);

    await store.getState().scanImage(services.camera.pickImage);

    expect(store.getState().scan.candidates[0].currencyCode).toBe('MXN');
  });

  it.each([
    ['to a currency not written with $', true, 'RUB'],
    ['of a price not written with $', false, 'MXN'],
  ])('ignores a correction %s', async (_description, isBareDollar, code) => {
    const { getState } = await createFixture();

    getState().recordCurrencyCorrection({ isBareDollar }, code);

    expect(getState().saved.dollarCode).toBe('USD');
  });
});
