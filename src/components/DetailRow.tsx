import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING, TOUCH_TARGET } from '@/constants/theme';

import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  value: string | ReactElement;
}

export function DetailRow({ label, value }: DetailRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText color={COLORS.textSecondary} style={styles.label}>
        {label}
      </AppText>
      {typeof value === 'string' ? (
        <AppText variant="bodyStrong" selectable style={styles.value}>
          {value}
        </AppText>
      ) : (
        value
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET.standard,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { maxWidth: '55%' },
  value: { flex: 1, textAlign: 'right' },
});
