import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { COLORS, SHADOWS, SPACING, TONES, TOUCH_TARGET } from '@/constants/theme';

const VARIANTS = {
  primary: { background: COLORS.primary, foreground: COLORS.onPrimary },
  warning: TONES.amber,
  plain: { background: COLORS.surface, foreground: COLORS.text },
} as const;

interface MapPillProps {
  variant: keyof typeof VARIANTS;
  leading: ReactNode;
  text: string;
  /** Shown after `text`, smaller. */
  detail?: string | null;
  onPress?: () => void;
}

/** A line of status that floats over the map. */
export function MapPill({ variant, leading, text, detail, onPress }: MapPillProps): ReactElement {
  const { background, foreground } = VARIANTS[variant];
  const style = [styles.pill, { backgroundColor: background }];
  const content = (
    <>
      {leading}
      <AppText variant="bodyStrong" color={foreground} numberOfLines={2} style={styles.text}>
        {text}
      </AppText>
      {!!detail && (
        <AppText variant="secondary" color={foreground}>
          {detail}
        </AppText>
      )}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable aria-label={text} onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET.standard,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: TOUCH_TARGET.standard / 2,
    ...SHADOWS.floating,
  },
  text: { flexShrink: 1 },
});
