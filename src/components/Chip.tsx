import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, RADIUS, SCREEN_MARGIN, SPACING, TOUCH_TARGET } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** Shows a chevron, for a chip that opens a picker. */
  hasMenu?: boolean;
  accessibilityLabel?: string;
  minHeight?: number;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  hasMenu = false,
  accessibilityLabel = label,
  minHeight = TOUCH_TARGET.standard,
  style,
}: ChipProps): ReactElement {
  const color = isSelected ? COLORS.onPrimary : COLORS.text;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, { minHeight }, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="bodyStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {hasMenu && <Icon name="chevron-down" size={16} color={color} />}
    </Touchable>
  );
}

/** A row of chips that scrolls to the edges of a parent with the standard padding. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: TOUCH_TARGET.standard,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  selected: { borderColor: COLORS.primary, backgroundColor: COLORS.primary },
  label: { flexShrink: 1, fontSize: 14 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
