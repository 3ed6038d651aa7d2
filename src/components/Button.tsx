import { cloneElement, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, RADIUS, SPACING, TONES } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: COLORS.primary, border: COLORS.primary, content: COLORS.onPrimary },
  secondary: { fill: COLORS.surface, border: COLORS.primary, content: COLORS.primary },
  text: { fill: 'transparent', border: 'transparent', content: COLORS.primary },
  danger: { fill: TONES.red.foreground, border: TONES.red.foreground, content: COLORS.onPrimary },
  dangerText: { fill: 'transparent', border: 'transparent', content: TONES.red.foreground },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { fill, border, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: fill, borderColor: border }, style]}
    >
      {isBusy && <ActivityIndicator color={content} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={content} />}
      <AppText variant="rowTitle" color={content} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Lays buttons out side by side, in equal sizes. */
export function ButtonRow({
  children,
}: {
  children: [ReactElement<ButtonProps>, ReactElement<ButtonProps>];
}): ReactElement {
  return (
    <View style={styles.row}>
      {cloneElement(children[0], { style: styles.rowButton })}
      {cloneElement(children[1], { style: styles.rowButton })}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  row: { flexDirection: 'row', gap: SPACING.sm },
  rowButton: { flex: 1, paddingHorizontal: SPACING.xs },
});
