import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { BottomBar } from '@/components/Screen';
import { Touchable } from '@/components/Touchable';
import type { Microphone } from '@/components/voice/useMicrophone';
import { useVoiceState } from '@/components/voice/voiceContext';
import { COLORS, RADIUS, SPACING, TONES, TOUCH_TARGET } from '@/constants/theme';

import type { CounterStatus } from './counterStatus';
import type { TallyCounterState } from './useTallyCounter';

const VOICE_HINT: CounterStatus = { title: 'Tap + or speak', detail: 'Like “pine thirty-two”' };
const LISTENING_HINT: CounterStatus = { ...VOICE_HINT, title: 'Say the next tree' };
const TAP_HINT: CounterStatus = { title: 'Tap + for each tree', detail: 'Every tap is saved' };

interface CounterBarProps {
  counter: TallyCounterState;
  microphone: Microphone;
}

export function CounterBar({ counter, microphone }: CounterBarProps): ReactElement {
  const { isAvailable, isListening } = microphone;
  const interimTranscript = useVoiceState((state) => state.interimTranscript);
  const status = counter.status ?? (isAvailable ? VOICE_HINT : TAP_HINT);

  function startListening(): void {
    counter.actions.showStatus(LISTENING_HINT);
    microphone.start();
  }

  return (
    <BottomBar>
      <View style={styles.row}>
        {isAvailable && (
          <IconButton
            icon={isListening ? 'stop' : 'mic'}
            label={isListening ? 'Stop listening' : 'Count by voice'}
            size={TOUCH_TARGET.gloved}
            color={COLORS.onPrimary}
            onPress={isListening ? microphone.finish : startListening}
            style={isListening ? styles.listeningButton : styles.idleButton}
          />
        )}
        <View style={styles.texts}>
          {isListening && (
            <AppText variant="caption" color={TONES.red.foreground} numberOfLines={1}>
              {interimTranscript ? `“${interimTranscript}”` : 'Listening…'}
            </AppText>
          )}
          <View aria-live="polite">
            <AppText
              variant="rowTitle"
              color={status.isProblem ? TONES.amber.foreground : COLORS.text}
              numberOfLines={3}
            >
              {status.title}
            </AppText>
            <AppText variant="secondary" numberOfLines={3}>
              {status.detail}
            </AppText>
          </View>
        </View>
        <Touchable
          aria-label="Undo"
          disabled={!counter.canUndo}
          onPress={() => void counter.actions.undo()}
          style={styles.undoButton}
        >
          <Icon name="arrow-undo-outline" color={COLORS.text} />
          <AppText variant="caption">Undo</AppText>
        </Touchable>
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  idleButton: { backgroundColor: COLORS.primary },
  listeningButton: {
    backgroundColor: TONES.red.foreground,
    boxShadow: `0 0 0 5px ${TONES.red.background}`,
  },
  texts: { flex: 1 },
  undoButton: {
    minWidth: 76,
    minHeight: TOUCH_TARGET.gloved,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: COLORS.border,
  },
});
