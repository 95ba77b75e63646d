import { screen } from '@testing-library/react-native';
import { PREMIUM_CONTROLS } from '../../../test/factories';
import { advanceTime, pressButton, renderApp, setControls } from '../../../test/renderApp';

const UTTERANCE_DURATION_MS = 3000;

async function speakIntoSheet(speechRecognizer) {
  const services = await renderApp({ controls: { ...PREMIUM_CONTROLS, speechRecognizer } });
  await pressButton('Say an amount');
  await advanceTime(UTTERANCE_DURATION_MS);
  return services;
}

it('opens the Paywall on the Free tier, and listens after the purchase', async () => {
  await renderApp();

  await pressButton('Say an amount');
  await pressButton(/^Subscribe/);
  await pressButton('Continue');

  expect(screen.getByText('Listening…')).toBeOnTheScreen();
});

it('makes a spoken currency the source', async () => {
  await speakIntoSheet({ transcript: 'two hundred euros' });

  expect(screen.getByRole('radio', { name: '200.00 EUR' })).toBeChecked();
});

it('shows the live transcript, and enters its amount on Done', async () => {
  await speakIntoSheet({ transcript: 'twelve ninety-nine', ending: 'manual' });
  expect(screen.getByText('twelve ninety-nine')).toBeOnTheScreen();

  await pressButton('Done');

  expect(screen.getByRole('radio', { name: '12.99 USD' })).toBeChecked();
});

it('listens again after speech without an amount', async () => {
  const services = await speakIntoSheet({ transcript: 'good morning' });
  expect(screen.getByText("Didn't catch an amount")).toBeOnTheScreen();
  await setControls(services, { speechRecognizer: { transcript: 'forty' } });

  await pressButton('Try again');
  await advanceTime(UTTERANCE_DURATION_MS);

  expect(screen.getByRole('radio', { name: '40.00 USD' })).toBeChecked();
});

it('links to the system settings when the permission is denied', async () => {
  const { links } = await speakIntoSheet({ isPermitted: false });

  await pressButton('Open Settings');

  expect(links.openSystemSettings).toHaveBeenCalled();
});

it('listens after it downloads a missing speech model', async () => {
  await speakIntoSheet({ model: 'downloadable' });

  await pressButton('Download');

  expect(screen.getByText('Listening…')).toBeOnTheScreen();
});

it.each([
  ['the sheet closes', () => pressButton('Close')],
  [
    'the app enters the background',
    (services) => setControls(services, { appLifecycle: { isForeground: false } }),
  ],
])('releases the microphone when %s', async (_event, causeEvent) => {
  const services = await speakIntoSheet({ ending: 'manual' });
  const { controls } = services.speechRecognizer;
  expect(controls.getState().isRecording).toBe(true);

  await causeEvent(services);

  expect(controls.getState().isRecording).toBe(false);
});
