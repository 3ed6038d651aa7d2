import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Logo } from '@/components/Logo';
import { COLORS, SPACING } from '@/constants/theme';

/** Continues the splash screen while stored data loads. */
export function LaunchScreen(): ReactElement {
  return (
    <View style={styles.screen}>
      <Logo size={96} />
      <ActivityIndicator aria-label="Opening Sterwood" color={COLORS.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    backgroundColor: COLORS.primary,
  },
});
