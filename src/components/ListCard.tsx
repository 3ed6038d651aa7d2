import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { MenuRow, type MenuRowProps } from './MenuRow';

/** One record in a list. `accessory` is a right-aligned column, usually a figure and a tag. */
export function ListCard({ icon, accessory, style, ...rowProps }: MenuRowProps): ReactElement {
  // Large text needs the icon's width, or the title would break inside a word.
  const hasLargeText = useHasLargeText();
  return (
    <MenuRow
      {...rowProps}
      icon={hasLargeText ? undefined : icon}
      accessory={accessory && <View style={styles.accessory}>{accessory}</View>}
      style={[styles.card, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 72,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.surface,
    ...SHADOWS.card,
  },
  accessory: { maxWidth: '50%', alignItems: 'flex-end', gap: SPACING.xs },
});
