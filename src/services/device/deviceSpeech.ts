import type { PermissionResponse } from 'expo';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import pLimit from 'p-limit';

import type {
  Recognition,
  SpeechAccess,
  SpeechRequest,
  SpeechResult,
  SpeechService,
} from '@/services/speech';

import { createRecognizerOptions, requestOfflineModel } from './speech/recognizerOptions';
import { runRecognizerSession } from './speech/recognizerSession';

/** Native events carry no session id, so a session starts only after the previous one's `end`. */
const runExclusively = pLimit(1);

/** Android reports an expired "Only this time" grant as denied, with `canAskAgain` set. */
function convertPermission({ granted, canAskAgain }: PermissionResponse): SpeechAccess {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function startRecognition(request: SpeechRequest): Recognition {
  let phase: 'queued' | 'running' | 'settled' = 'queued';
  let resolveResult: (result: SpeechResult) => void;
  const result = new Promise<SpeechResult>((resolve) => {
    resolveResult = resolve;
  });

  function settleResult(speechResult: SpeechResult): void {
    phase = 'settled';
    resolveResult(speechResult);
    if (speechResult.status === 'failed' && speechResult.failure === 'offlineModelMissing') {
      void requestOfflineModel();
    }
  }

  runExclusively(async () => {
    const options = await createRecognizerOptions(request);
    if (phase !== 'queued') return;
    phase = 'running';
    await runRecognizerSession(options, {
      onInterimTranscript: request.onInterimTranscript,
      onResult: settleResult,
    });
  }).catch(() => settleResult({ status: 'failed', failure: 'unknown' }));

  return {
    result,
    finish() {
      if (phase === 'running') recognizer.stop();
      else settleResult({ status: 'silence' });
    },
    cancel() {
      const wasRunning = phase === 'running';
      settleResult({ status: 'cancelled' });
      if (wasRunning) recognizer.abort();
    },
  };
}

export const deviceSpeech: SpeechService = {
  async getAccess() {
    const hasEngine =
      recognizer.isRecognitionAvailable() || recognizer.supportsOnDeviceRecognition();
    return hasEngine ? convertPermission(await recognizer.getPermissionsAsync()) : 'noEngine';
  },
  async requestAccess() {
    const permission = await recognizer.requestPermissionsAsync();
    if (permission.granted) void requestOfflineModel();
    return convertPermission(permission);
  },
  startRecognition,
};
