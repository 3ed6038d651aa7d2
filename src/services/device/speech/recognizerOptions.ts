import {
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { SpeechRequest } from '@/services/speech';

/** The transcript parsers read English, whatever the language of the phone. */
const LOCALE = 'en-US';
const MAX_ALTERNATIVES = 5;
/** Apple's recommended limit for contextual strings. */
const MAX_CONTEXTUAL_STRINGS = 100;

const SHORT_UTTERANCE_OPTIONS: ExpoSpeechRecognitionOptions = {
  iosTaskHint: 'confirmation',
  androidIntentOptions: { EXTRA_LANGUAGE_MODEL: 'web_search' },
};
const DICTATION_OPTIONS: ExpoSpeechRecognitionOptions = {
  iosTaskHint: 'dictation',
  addsPunctuation: true,
};

function supportsAndroidOfflineModels(): boolean {
  return Platform.OS === 'android' && recognizer.supportsOnDeviceRecognition();
}

async function hasAndroidOfflineModel(): Promise<boolean> {
  if (!supportsAndroidOfflineModels()) return false;
  // The query rejects if the on-device service is disabled.
  const supportedLocales = await recognizer.getSupportedLocales({}).catch(() => null);
  return supportedLocales?.installedLocales.includes(LOCALE) ?? false;
}

/** Asks Android to download its offline model, which it does not install by default. */
export async function requestOfflineModel(): Promise<void> {
  if (!supportsAndroidOfflineModels() || (await hasAndroidOfflineModel())) return;
  // After a refused download, recognition still works online, and an offline failure asks again.
  await recognizer.androidTriggerOfflineModelDownload({ locale: LOCALE }).catch(() => null);
}

export async function createRecognizerOptions(
  request: SpeechRequest,
): Promise<ExpoSpeechRecognitionOptions> {
  return {
    ...(request.mode === 'dictation' ? DICTATION_OPTIONS : SHORT_UTTERANCE_OPTIONS),
    lang: LOCALE,
    interimResults: true,
    maxAlternatives: MAX_ALTERNATIVES,
    contextualStrings: request.expectedPhrases.slice(0, MAX_CONTEXTUAL_STRINGS),
    // An installed model is used online too, because a weak signal also counts as online.
    // iOS does not report which models are installed.
    requiresOnDeviceRecognition: request.isOnline
      ? await hasAndroidOfflineModel()
      : recognizer.supportsOnDeviceRecognition(),
    // On Android 13+, continuous mode waits through silence and mutes the start and stop beeps.
    // On iOS 17 it would withhold the final result until the recognizer is stopped.
    continuous:
      request.mode === 'command' && Platform.OS === 'android' && recognizer.supportsRecording(),
  };
}
