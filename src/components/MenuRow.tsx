import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, SPACING, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface MenuRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown under the subtitle. */
  children?: ReactNode;
  /** Replaces the chevron of a pressable row; `null` shows nothing. */
  accessory?: ReactNode;
  isSelected?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function MenuRow({
  title,
  subtitle,
  icon,
  tone,
  children,
  onPress,
  accessory = onPress && <Icon name="chevron-forward" size={18} color={COLORS.textSecondary} />,
  isSelected,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  style,
}: MenuRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {accessory}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
});
