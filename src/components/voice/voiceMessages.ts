import type { SpokenInput } from '@/domain/speech/spokenInput';

import type { ListeningProblem } from './voiceController';

export interface VoiceMessage {
  title: string;
  detail: string;
}

export const PROBLEM_MESSAGES: Record<ListeningProblem, VoiceMessage> = {
  silence: { title: 'Nothing heard', detail: 'Tap the microphone and speak.' },
  denied: {
    title: 'Voice entry is off',
    detail: 'To use it, allow the microphone in your phone’s settings.',
  },
  engineDisabled: {
    title: 'Speech recognition is off',
    detail: 'Turn on English dictation in your phone’s settings.',
  },
  network: { title: 'No signal for voice entry', detail: 'Try again, or enter it by hand.' },
  offlineModelMissing: {
    title: 'Offline speech is not installed',
    detail: 'Download English (US) in your phone’s speech settings.',
  },
  microphone: { title: 'The microphone is busy', detail: 'End any call, then try again.' },
  unknown: { title: 'Voice entry stopped', detail: 'Tap the microphone to try again.' },
};

export const INPUT_MESSAGES: Record<SpokenInput['kind'], { hint: string; rejection: string }> = {
  number: { hint: 'Say a number, like “two point five”', rejection: 'Not a clear number' },
  code: { hint: 'Say it like “A twelve”', rejection: 'Not a clear number or code' },
  option: { hint: 'Say one of the choices', rejection: 'Not one of the choices' },
  dictation: { hint: 'Speak now', rejection: 'Not understood' },
};

export function formatHeardText(transcript: string): string {
  return `Heard “${transcript}”`;
}
