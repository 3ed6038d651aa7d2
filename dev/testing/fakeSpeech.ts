import type { SpeechAccess, SpeechRequest, SpeechResult, SpeechService } from '@/services/speech';

interface FakeSpeech extends SpeechService {
  access: SpeechAccess;
  /** The user's answer to the permission prompt. */
  accessAfterPrompt: SpeechAccess;
  promptCount: number;
  /** The request of the running recognition, or `null` while the microphone is closed. */
  activeRequest: SpeechRequest | null;
  /** Ends the running recognition with a final result. */
  emitTranscript(best: string, ...alternatives: string[]): void;
  emitResult(result: SpeechResult): void;
}

export function createFakeSpeech(): FakeSpeech {
  let resolveResult: (result: SpeechResult) => void;
  const speech: FakeSpeech = {
    access: 'undetermined',
    accessAfterPrompt: 'granted',
    promptCount: 0,
    activeRequest: null,
    getAccess: async () => speech.access,
    async requestAccess() {
      speech.promptCount += 1;
      speech.access = speech.accessAfterPrompt;
      return speech.access;
    },
    startRecognition(request) {
      if (speech.activeRequest) throw new Error('startRecognition: a recognition is running');
      speech.activeRequest = request;
      const endRecognition = (status: 'silence' | 'cancelled'): void => {
        if (speech.activeRequest === request) speech.emitResult({ status });
      };
      return {
        result: new Promise((resolve) => {
          resolveResult = resolve;
        }),
        finish: () => endRecognition('silence'),
        cancel: () => endRecognition('cancelled'),
      };
    },
    emitTranscript: (...transcripts) => speech.emitResult({ status: 'recognized', transcripts }),
    emitResult(result) {
      if (!speech.activeRequest) throw new Error('emitResult: no recognition is running');
      speech.activeRequest = null;
      resolveResult(result);
    },
  };
  return speech;
}
