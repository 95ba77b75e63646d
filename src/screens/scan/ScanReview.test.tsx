import { screen } from '@testing-library/react-native';
import { createRatesReply } from '../../../test/factories';
import { enterText, pressButton, pressControl, setControls } from '../../../test/renderApp';
import { openScanTab, scanSample } from '../../../test/scanHelpers';

it('shows progress while the recognizer runs', async () => {
  await scanSample('dollarTag', { controls: { textRecognizer: { delayMs: 3000 } } });

  expect(screen.getByText('Reading the price…')).toBeOnTheScreen();
});

it('scans another image after a recognizer error', async () => {
  const services = await scanSample('russianTag', {
    controls: { textRecognizer: { isFailing: true } },
  });
  expect(screen.getByText("Couldn't read this image")).toBeOnTheScreen();
  await setControls(services, { textRecognizer: { isFailing: false } });

  await pressButton('Choose image');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('249.90');
});

it('converts an edited amount without counting a scan', async () => {
  await scanSample('dollarTag');

  await enterText('Amount', '10');

  expect(screen.getByText('MX$171.00')).toBeOnTheScreen();
  expect(screen.getByText('4 of 5 scans left today')).toBeOnTheScreen();
});

it('rejects an invalid amount', async () => {
  await scanSample('dollarTag');

  await enterText('Amount', '0');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a valid amount');
  expect(screen.getByRole('button', { name: 'Use in converter' })).toBeDisabled();
});

it('keeps a corrected currency when another price is selected', async () => {
  await scanSample('mexicanReceipt');
  await pressButton('Change USD');
  await pressControl('radio', /MXN/);

  await pressButton('Also found 135');

  expect(screen.getByText('$7.89')).toBeOnTheScreen();
});

it("takes the converter's source currency for a price without a symbol", async () => {
  const input = { carriedValue: '', typedText: '1' };
  const converter = { input, rowCodes: ['USD', 'RUB'], sourceCode: 'RUB' };
  const { textRecognizer } = await openScanTab({ documents: { converter } });
  const line = { text: '902.00', x: 0, y: 0, width: 300, height: 80 };
  jest.spyOn(textRecognizer, 'recognizeLines').mockResolvedValue([line]);

  await pressButton('Capture');

  expect(screen.getByText('$10.00')).toBeOnTheScreen();
});

it('converts to the chosen target currency', async () => {
  await scanSample('dollarTag');

  await pressButton('In MXN');
  await pressControl('radio', /RUB/);

  expect(screen.getByText('₽1171.70')).toBeOnTheScreen();
});

it('includes the card fee and labels it', async () => {
  await scanSample('dollarTag', { documents: { cardFee: { percentage: '2.5', isOn: true } } });

  expect(screen.getByText('MX$227.68')).toBeOnTheScreen();
  expect(screen.getByText('Includes 2.5% card fee')).toBeOnTheScreen();
});

it("makes the price the converter's source", async () => {
  await scanSample('russianTag');

  await pressButton('Use in converter');

  expect(screen.getByRole('radio', { name: '249.90 RUB' })).toBeChecked();
});

it('opens the classic converter on the scanned pair', async () => {
  await scanSample('russianTag', { settings: { layout: 'classic', displayCurrency: 'MXN' } });

  await pressButton('Use in converter');

  expect(screen.getByRole('radio', { name: '47.38 MXN' })).toBeOnTheScreen();
});

it('converts a locked currency only after a purchase', async () => {
  await scanSample('euroTag');
  expect(screen.queryByText('$9.18')).toBeNull();

  await pressButton('Unlock EUR');
  await pressButton(/^Subscribe/);
  await pressButton('Continue');

  expect(screen.getByText('$9.18')).toBeOnTheScreen();
});

it('keeps a price scanned without rates, and converts it when they arrive', async () => {
  const services = await scanSample('dollarTag', {
    controls: { networkMonitor: { isOnline: false } },
  });
  expect(screen.getByRole('alert')).toHaveTextContent('Rates needed — connect once');

  await setControls(services, { networkMonitor: { isOnline: true } });

  expect(screen.getByText('MX$222.13')).toBeOnTheScreen();
});

it('names a pair that has no rate', async () => {
  const body = createRatesReply();
  delete body.rates.RUB;

  await scanSample('russianTag', { routes: { 'GET /rates': () => ({ body }) } });

  expect(screen.getByRole('alert')).toHaveTextContent(/no rate from RUB to USD/);
});

it('says that $ was read as US dollars until the currency is corrected', async () => {
  await scanSample('mexicanReceipt');
  expect(screen.getByText('We read $ as US dollars')).toBeOnTheScreen();

  await pressButton('Change USD');
  await pressControl('radio', /MXN/);

  expect(screen.queryByText('We read $ as US dollars')).toBeNull();
});
