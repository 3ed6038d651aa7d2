/** `denied` means that only the system settings can grant the permission. */
export type SpeechAccess = 'granted' | 'undetermined' | 'denied' | 'noEngine';

export type SpeechFailure =
  'denied' | 'engineDisabled' | 'network' | 'offlineModelMissing' | 'microphone' | 'unknown';

export type SpeechResult =
  /** `transcripts` are the alternatives of the final result, the most likely first. */
  | { status: 'recognized'; transcripts: [string, ...string[]] }
  | { status: 'silence' }
  | { status: 'cancelled' }
  | { status: 'failed'; failure: SpeechFailure };

export interface SpeechRequest {
  /** A `value` is a few words. A `command` is a few words that may follow a long silence. */
  mode: 'value' | 'command' | 'dictation';
  /** Phrases that the recognizer should prefer. */
  expectedPhrases: readonly string[];
  isOnline: boolean;
  onInterimTranscript(transcript: string): void;
}

export interface Recognition {
  /** Never rejects. */
  result: Promise<SpeechResult>;
  /** Closes the microphone. `result` holds what was said until now. */
  finish(): void;
  /** Closes the microphone. `result` is `cancelled`. */
  cancel(): void;
}

export interface SpeechService {
  /** Never shows a prompt. */
  getAccess(): Promise<SpeechAccess>;
  requestAccess(): Promise<SpeechAccess>;
  /** Recognizes one utterance. Requires `granted` access and no other running recognition. */
  startRecognition(request: SpeechRequest): Recognition;
}
