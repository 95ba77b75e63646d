import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { getSpeechLocalesModule } from '../../../modules/speech-locales';
import type { Language } from '../../domain/settings/settings';
import type { SpeechModels, SpeechRecognizer } from './SpeechRecognizer';
import { startNativeSession } from './startNativeSession';

/**
 * On iOS, expo-speech-recognition lists every locale as installed, and sends the audio to Apple
 * when a locale has no on-device model, despite `requiresOnDeviceRecognition`.
 */
async function getIosModels(language: Language): Promise<SpeechModels> {
  const installedLocales = await getSpeechLocalesModule().getOnDeviceLocales(language);
  return { installedLocales, downloadableLocales: [] };
}

/** Both lists are empty before Android 13, where on-device recognition cannot be required. */
async function getAndroidModels(): Promise<SpeechModels> {
  const { installedLocales, locales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  const downloadableLocales = locales.filter((locale) => !installedLocales.includes(locale));
  return { installedLocales, downloadableLocales };
}

export const nativeSpeechRecognizer: SpeechRecognizer = {
  async requestPermission() {
    const { granted } = await ExpoSpeechRecognitionModule.requestPermissionsAsync();
    return granted;
  },

  getModels: Platform.OS === 'ios' ? getIosModels : getAndroidModels,

  async downloadModel(locale) {
    const reply = await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale });
    return reply.status === 'download_success' ? 'installed' : 'pending';
  },

  startSession: (locale, onTranscript) => startNativeSession(locale, onTranscript),
};
