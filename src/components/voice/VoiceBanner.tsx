import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SHADOWS, SPACING } from '@/constants/theme';

import { IconButton } from '../IconButton';
import { ListCard } from '../ListCard';
import { useVoice, useVoiceState, type BannerMessage } from './voiceContext';

const APPEARANCES = {
  listening: { icon: 'mic', tone: 'red' },
  accepted: { icon: 'checkmark', tone: 'green' },
  rejected: { icon: 'alert', tone: 'amber' },
} as const;

interface VoiceBannerProps {
  message: BannerMessage;
  onDismiss: () => void;
}

/** Covers the header, where it hides neither the field nor the keyboard. */
export function VoiceBanner({ message, onDismiss }: VoiceBannerProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { controller } = useVoice();
  const { listeningOwnerId, interimTranscript } = useVoiceState((state) => state);
  const isListening = message.status === 'listening';
  if (isListening && message.ownerId !== listeningOwnerId) return null;

  return (
    <View aria-live="polite" style={[styles.banner, { top: insets.top + SPACING.xs }]}>
      <ListCard
        {...APPEARANCES[message.status]}
        title={message.title}
        subtitle={isListening && interimTranscript ? `“${interimTranscript}”` : message.detail}
        accessory={
          <IconButton
            icon="close"
            label={isListening ? 'Cancel listening' : 'Dismiss'}
            onPress={isListening ? () => controller.cancelListening(message.ownerId) : onDismiss}
          />
        }
        style={styles.card}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN },
  card: { paddingRight: SPACING.xs, ...SHADOWS.floating },
});
