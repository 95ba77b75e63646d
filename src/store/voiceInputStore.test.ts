import { createFakeSpeechRecognizer } from '../../dev/fakes/createFakeSpeechRecognizer';
import { createVoiceInputStore } from './voiceInputStore';

beforeEach(() => jest.useFakeTimers());

function createFixture(controls, language = 'en', regionCode = 'US') {
  const recognizer = createFakeSpeechRecognizer();
  recognizer.controls.setState(controls);
  const { getState } = createVoiceInputStore(recognizer, language, regionCode);
  return { recognizer, getState };
}

async function recordInput(...fixtureOptions) {
  const { getState } = createFixture(...fixtureOptions);
  getState().startListening();
  await jest.runAllTimersAsync();
  return getState().input;
}

it.each([
  ['denied', { isPermitted: false }],
  ['languageUnavailable', { model: 'unavailable' }],
  ['modelMissing', { model: 'downloadable' }],
  ['noAmount', { transcript: '' }],
  ['failed', { ending: 'failure' }],
])('ends as %s with the controls %j', async (status, controls) => {
  expect(await recordInput(controls)).toMatchObject({ status });
});

it.each([
  ['MX', '4800'],
  ['ES', '4.8'],
])('parses "4,800" in the Spanish of %s as %s', async (regionCode, expected) => {
  const { amount } = await recordInput({ transcript: '4,800' }, 'es', regionCode);

  expect(amount.toFixed()).toBe(expected);
});

it('resolves "pesos" by the region of the user, not of the speech model', async () => {
  const input = await recordInput({ transcript: 'cien pesos' }, 'es', 'AR');

  expect(input.currencyCode).toBe('ARS');
});

it('does not open the microphone if it is cancelled during the permission prompt', async () => {
  const { recognizer, getState } = createFixture({});
  const startSession = jest.spyOn(recognizer, 'startSession');

  const listening = getState().startListening();
  getState().cancelListening();
  await listening;

  expect(startSession).not.toHaveBeenCalled();
});

it('does not open the microphone if it is cancelled during a model download', async () => {
  const { recognizer, getState } = createFixture({ model: 'downloadable' });
  const startSession = jest.spyOn(recognizer, 'startSession');

  const download = getState().downloadModel('en-US');
  getState().cancelListening();
  await download;

  expect(startSession).not.toHaveBeenCalled();
});

it.each([
  ['installed', 'recognized'],
  ['pending', 'modelPending'],
  ['failed', 'downloadFailed'],
])('follows the download outcome %s with the status %s', async (downloadOutcome, status) => {
  const { getState } = createFixture({ model: 'downloadable', downloadOutcome });

  getState().downloadModel('en-US');
  await jest.runAllTimersAsync();

  expect(getState().input).toMatchObject({ status });
});
