import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SCREEN_MARGIN, SHADOWS, SPACING } from '@/constants/theme';

export function Screen({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.screen}>{children}</View>;
}

/** The scrolling column of cards under a header. A screen with text fields uses `FormBody`. */
export function ScrollBody({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[bodyStyles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
    >
      {children}
    </ScrollView>
  );
}

/** The fixed bar at the bottom of a screen that has no tab bar. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bottomBar, { paddingBottom: insets.bottom + SPACING.md }]}>
      {children}
    </View>
  );
}

export const bodyStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.md,
  },
});

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  bottomBar: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    backgroundColor: COLORS.surface,
    ...SHADOWS.bottomBar,
  },
});
