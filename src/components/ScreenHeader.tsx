import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, RADIUS, SCREEN_MARGIN, SPACING, TOUCH_TARGET } from '@/constants/theme';

import { AppText } from './AppText';
import { GrowthRings } from './GrowthRings';
import { IconButton } from './IconButton';

/** React Native ignores `minimumFontScale`, so a longer title would shrink to as little as 4 pt. */
export const MAX_SHRINKING_TITLE_LENGTH = 20;

interface ScreenHeaderProps {
  title: string;
  /** The small line above the title. */
  overline?: string;
  onBack?: () => void;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  /** Usually a `HeaderWell`. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  overline,
  onBack,
  accessory,
  children,
}: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isTitleLong = title.length > MAX_SHRINKING_TITLE_LENGTH;
  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.md }]}>
      <GrowthRings size={240} style={{ right: -70, top: insets.top - 90 }} />
      <View style={styles.titleRow}>
        {onBack && (
          <IconButton icon="chevron-back" label="Back" variant="header" onPress={onBack} />
        )}
        <View style={styles.titles}>
          {overline !== undefined && (
            <AppText variant="label" color={COLORS.onPrimarySecondary} numberOfLines={1}>
              {overline}
            </AppText>
          )}
          <AppText
            variant={isTitleLong ? 'rowTitle' : 'title'}
            color={COLORS.onPrimary}
            role="heading"
            numberOfLines={isTitleLong ? 2 : 1}
            adjustsFontSizeToFit={!isTitleLong}
          >
            {title}
          </AppText>
        </View>
        {accessory !== undefined && <View style={styles.accessory}>{accessory}</View>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
    backgroundColor: COLORS.primary,
    overflow: 'hidden',
  },
  titleRow: {
    minHeight: TOUCH_TARGET.standard,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  titles: { flex: 1 },
  accessory: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
