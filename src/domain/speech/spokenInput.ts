import { parseSpokenNumber } from '../parseSpokenNumber';
import { matchSpokenOption } from './matchSpokenOption';
import type { LengthUnit } from './measurement';
import { parseSpokenCode } from './parseSpokenCode';

/** What a form field accepts by voice. */
export type SpokenInput =
  | { kind: 'number'; unit?: LengthUnit }
  | { kind: 'code' }
  | { kind: 'option'; options: readonly string[] }
  | { kind: 'dictation' };

/** Returns the text to enter in the field, or `null` if `transcript` is not such a value. */
export function parseSpokenInput(transcript: string, input: SpokenInput): string | null {
  switch (input.kind) {
    case 'number':
      return parseSpokenNumber(transcript, input.unit)?.toString() ?? null;
    case 'code':
      return parseSpokenCode(transcript);
    case 'option':
      return matchSpokenOption(transcript, input.options);
    case 'dictation':
      return transcript;
  }
}

export function listExpectedPhrases(input: SpokenInput): readonly string[] {
  switch (input.kind) {
    case 'number':
      return ['point', 'comma'];
    case 'code':
      return ['dash'];
    case 'option':
      return input.options;
    case 'dictation':
      return [];
  }
}
