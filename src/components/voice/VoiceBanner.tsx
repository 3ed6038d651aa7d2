import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SHADOWS, SPACING } from '@/constants/theme';

import { IconButton } from '../IconButton';
import { ListCard } from '../ListCard';
import { BannerMessageContext, useVoice, useVoiceState, type BannerMessage } from './voiceContext';

const APPEARANCES = {
  listening: { icon: 'mic', tone: 'red' },
  accepted: { icon: 'checkmark', tone: 'green' },
  rejected: { icon: 'alert', tone: 'amber' },
} as const;

/**
 * Shows the listening state and the heard text over the header, where it hides neither the field
 * nor the keyboard. A modal with voice buttons renders its own, because it covers the provider's.
 */
export function VoiceBanner(): ReactElement | null {
  const message = useContext(BannerMessageContext);
  return message && <MessageCard message={message} />;
}

function MessageCard({ message }: { message: BannerMessage }): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { controller, setBannerMessage } = useVoice();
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
            onPress={() =>
              isListening ? controller.cancelListening(message.ownerId) : setBannerMessage(null)
            }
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
