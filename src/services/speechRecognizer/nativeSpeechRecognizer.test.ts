import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { nativeSpeechRecognizer } from './nativeSpeechRecognizer';

const mockListenerByEventName = new Map();

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    start: jest.fn(),
    abort: jest.fn(),
    androidTriggerOfflineModelDownload: jest.fn(),
    getSupportedLocales: async () => ({ locales: ['es-ES', 'es-US'], installedLocales: ['es-US'] }),
    addListener(eventName, listener) {
      mockListenerByEventName.set(eventName, listener);
      return { remove: () => mockListenerByEventName.delete(eventName) };
    },
  },
}));
jest.mock('../../../modules/speech-locales', () => ({
  getSpeechLocalesModule: () => ({ getOnDeviceLocales: async () => ['es-MX'] }),
}));

beforeEach(() => jest.clearAllMocks());

const startSession = (onTranscript = jest.fn()) =>
  nativeSpeechRecognizer.startSession('es-MX', onTranscript);
const emitEvent = (eventName, event) => mockListenerByEventName.get(eventName)(event);
const emitResult = (transcript, isFinal = false) =>
  emitEvent('result', { isFinal, results: [{ transcript, confidence: 1, segments: [] }] });

it('lists as installed only the locales that run on the device', async () => {
  const expected = Platform.select({
    ios: { installedLocales: ['es-MX'], downloadableLocales: [] },
    android: { installedLocales: ['es-US'], downloadableLocales: ['es-ES'] },
  });

  expect(await nativeSpeechRecognizer.getModels('es')).toEqual(expected);
});

it.each([
  ['download_success', 'installed'],
  ['download_scheduled', 'pending'],
  ['opened_dialog', 'pending'],
])('maps the download status %s to %s', async (status, expected) => {
  nativeModule.androidTriggerOfflineModelDownload.mockResolvedValue({ status });

  expect(await nativeSpeechRecognizer.downloadModel('es-ES')).toBe(expected);
});

it('requires on-device recognition', () => {
  startSession();

  expect(nativeModule.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang: 'es-MX', requiresOnDeviceRecognition: true }),
  );
});

it('reports interim transcripts', () => {
  const onTranscript = jest.fn();
  startSession(onTranscript);

  emitResult('dos');

  expect(onTranscript).toHaveBeenCalledWith('dos');
});

it('resolves with the first final result and releases the microphone', async () => {
  const { result } = startSession();

  emitResult('dos mil', true);

  expect(await result).toEqual({ kind: 'recognized', transcript: 'dos mil' });
  expect(nativeModule.abort).toHaveBeenCalled();
});

it.each([
  ['result', { isFinal: true, results: [] }],
  ['error', { error: 'no-speech' }],
  ['end', null],
])('keeps the interim transcript after the event %s %j', async (eventName, event) => {
  const { result } = startSession();
  emitResult('dos');

  emitEvent(eventName, event);

  expect(await result).toEqual({ kind: 'recognized', transcript: 'dos' });
});

it.each([
  ['not-allowed', 'denied'],
  ['service-not-allowed', 'languageUnavailable'],
  ['language-not-supported', 'languageUnavailable'],
  ['interrupted', 'failed'],
])('maps the error %s to %s', async (error, kind) => {
  const { result } = startSession();

  emitEvent('error', { error });

  expect(await result).toEqual({ kind });
});

it('aborts once and removes its listeners when it is cancelled twice', () => {
  const session = startSession();

  session.cancelRecording();
  session.cancelRecording();

  expect(nativeModule.abort).toHaveBeenCalledTimes(1);
  expect(mockListenerByEventName.size).toBe(0);
});
