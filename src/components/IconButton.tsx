import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, SHADOWS, TOUCH_TARGET } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { style: {}, color: COLORS.textSecondary },
  header: { style: { backgroundColor: COLORS.primaryButton }, color: COLORS.onPrimary },
  floating: {
    style: { backgroundColor: COLORS.primary, ...SHADOWS.floating },
    color: COLORS.onPrimary,
  },
  floatingLight: {
    style: { backgroundColor: COLORS.surface, ...SHADOWS.floating },
    color: COLORS.primary,
  },
} as const;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: number;
  color?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = TOUCH_TARGET.standard,
  color = VARIANTS[variant].color,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, shape, VARIANTS[variant].style, style]}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
