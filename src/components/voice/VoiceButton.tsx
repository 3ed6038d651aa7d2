import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { COLORS, SPACING, TONES, TOUCH_TARGET } from '@/constants/theme';
import { interpretTranscripts } from '@/domain/speech/interpretTranscripts';
import {
  listExpectedPhrases,
  parseSpokenInput,
  type SpokenInput,
} from '@/domain/speech/spokenInput';

import { Icon } from '../Icon';
import { useMicrophone } from './useMicrophone';
import { useVoice } from './voiceContext';
import { formatHeardText, INPUT_MESSAGES, PROBLEM_MESSAGES } from './voiceMessages';

const BUTTON_WIDTH = 40;
const INDICATOR_SIZE = 32;

interface VoiceButtonProps {
  fieldLabel: string;
  input: SpokenInput;
  /** Receives the text to enter, which the form validates like typed text. */
  onValue(text: string): void;
}

/** Fills one form field by voice. Renders nothing if speech recognition is unavailable. */
export function VoiceButton({ fieldLabel, input, onValue }: VoiceButtonProps): ReactElement | null {
  const { setBannerMessage } = useVoice();
  const messages = INPUT_MESSAGES[input.kind];

  function handleTranscripts(transcripts: [string, ...string[]]): void {
    const { transcript, value } = interpretTranscripts(transcripts, (alternative) =>
      parseSpokenInput(alternative, input),
    );
    const detail = formatHeardText(transcript);
    if (value === null) {
      setBannerMessage({ status: 'rejected', title: messages.rejection, detail });
      return;
    }
    onValue(value);
    const title = input.kind === 'dictation' ? `${fieldLabel} added` : `${fieldLabel}: ${value}`;
    setBannerMessage({ status: 'accepted', title, detail });
  }

  const { ownerId, isAvailable, isListening, start, finish } = useMicrophone({
    mode: input.kind === 'dictation' ? 'dictation' : 'value',
    expectedPhrases: listExpectedPhrases(input),
    onTranscripts: handleTranscripts,
    onProblem: (problem) => setBannerMessage({ status: 'rejected', ...PROBLEM_MESSAGES[problem] }),
  });
  if (!isAvailable) return null;

  function startListening(): void {
    const title = `Listening: ${fieldLabel}`;
    setBannerMessage({ status: 'listening', ownerId, title, detail: messages.hint });
    start();
  }

  return (
    <Pressable
      role="button"
      aria-label={isListening ? 'Stop listening' : `Speak ${fieldLabel}`}
      hitSlop={SPACING.xs}
      onPress={isListening ? finish : startListening}
      style={styles.button}
    >
      {({ pressed }) => (
        <View
          style={[styles.indicator, pressed && styles.pressed, isListening && styles.listening]}
        >
          <Icon
            name={isListening ? 'mic' : 'mic-outline'}
            size={22}
            color={isListening ? COLORS.onPrimary : COLORS.primary}
          />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_WIDTH,
    height: TOUCH_TARGET.standard,
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicator: {
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: INDICATOR_SIZE / 2,
  },
  pressed: { backgroundColor: TONES.green.background },
  listening: { backgroundColor: TONES.red.foreground },
});
