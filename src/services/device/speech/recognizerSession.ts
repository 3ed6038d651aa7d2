import {
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';

import type { SpeechResult } from '@/services/speech';

/** iOS emits no `end` event after an error in creating its recognizer. */
const END_EVENT_TIMEOUT_MS = 1000;

interface SessionListener {
  onInterimTranscript(transcript: string): void;
  /** Called exactly once. */
  onResult(result: SpeechResult): void;
}

function convertErrorCode(code: ExpoSpeechRecognitionErrorCode, isOnDevice: boolean): SpeechResult {
  switch (code) {
    case 'aborted':
      return { status: 'cancelled' };
    case 'no-speech':
    case 'speech-timeout':
      return { status: 'silence' };
    case 'not-allowed':
      return { status: 'failed', failure: 'denied' };
    case 'service-not-allowed':
    case 'language-not-supported':
      return { status: 'failed', failure: isOnDevice ? 'offlineModelMissing' : 'engineDisabled' };
    case 'network':
      return { status: 'failed', failure: 'network' };
    case 'audio-capture':
    case 'interrupted':
      return { status: 'failed', failure: 'microphone' };
    default:
      return { status: 'failed', failure: 'unknown' };
  }
}

/** Runs the native recognizer for one utterance, and resolves when it has disconnected. */
export function runRecognizerSession(
  options: ExpoSpeechRecognitionOptions,
  listener: SessionListener,
): Promise<void> {
  return new Promise((resolve) => {
    let hasResult = false;
    let endTimer: ReturnType<typeof setTimeout> | undefined;

    // iOS 18 can emit the final result of one utterance twice.
    function reportResult(result: SpeechResult): void {
      if (hasResult) return;
      hasResult = true;
      endTimer = setTimeout(closeSession, END_EVENT_TIMEOUT_MS);
      listener.onResult(result);
      if (options.continuous && result.status === 'recognized') recognizer.abort();
    }

    function closeSession(): void {
      reportResult({ status: 'silence' });
      clearTimeout(endTimer);
      for (const subscription of subscriptions) subscription.remove();
      resolve();
    }

    const subscriptions = [
      recognizer.addListener('result', ({ results, isFinal }) => {
        const [best, ...others] = results
          .map(({ transcript }) => transcript.trim())
          .filter((transcript) => transcript !== '');
        if (best === undefined || hasResult) return;
        if (isFinal) reportResult({ status: 'recognized', transcripts: [best, ...others] });
        else listener.onInterimTranscript(best);
      }),
      recognizer.addListener('error', ({ error }) =>
        reportResult(convertErrorCode(error, options.requiresOnDeviceRecognition === true)),
      ),
      recognizer.addListener('end', closeSession),
    ];
    recognizer.start(options);
  });
}
