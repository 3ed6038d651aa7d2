import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { EmptyStateDrawing } from './EmptyStateDrawing';
import type { IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <EmptyStateDrawing icon={icon} />
      <AppText variant="rowTitle" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color={COLORS.textSecondary} style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} variant="secondary" style={styles.action} />}
    </View>
  );
}

export function LoadingState({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={COLORS.primary} />
      <AppText color={COLORS.textSecondary} style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xxl },
  text: { maxWidth: 300, textAlign: 'center' },
  title: { marginTop: SPACING.sm, fontSize: 17 },
  action: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xxl },
});
