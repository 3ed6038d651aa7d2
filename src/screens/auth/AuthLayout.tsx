import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { GrowthRings } from '@/components/GrowthRings';
import { Logo } from '@/components/Logo';
import { Notice } from '@/components/Notice';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';

const MIN_HEIGHT_FOR_TAGLINE = 740;
/** Keeps the submit button under the last field above the keyboard. */
const KEYBOARD_CLEARANCE = 130;

interface AuthLayoutProps {
  title: string;
  serviceError: string | null;
  children: ReactNode;
}

export function AuthLayout({ title, serviceError, children }: AuthLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isCompact = useWindowDimensions().height < MIN_HEIGHT_FOR_TAGLINE;
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <GrowthRings size={620} style={styles.rings} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.brand}>
          <View style={isCompact ? styles.compactMark : styles.mark}>
            <Logo size={isCompact ? 48 : 72} />
            <AppText variant="display" color={COLORS.onPrimary}>
              Sterwood
            </AppText>
          </View>
          {!isCompact && (
            <AppText color={COLORS.onPrimarySecondary} style={styles.tagline}>
              Every stack measured and on the map, with or without a signal.
            </AppText>
          )}
        </View>
        <View style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.xl }]}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {serviceError !== null && <Notice tone="red" message={serviceError} />}
          {serviceError === null && !isOnline && (
            <Notice
              tone="amber"
              icon="cloud-offline-outline"
              message="You are offline. Connect once to sign in; after that, Sterwood works without a signal."
            />
          )}
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.primary },
  rings: { top: -140, right: -270 },
  content: { flexGrow: 1 },
  brand: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, padding: SPACING.xxl },
  mark: { gap: SPACING.sm },
  compactMark: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tagline: { maxWidth: 300, fontSize: 16, lineHeight: 24 },
  sheet: {
    gap: SPACING.md,
    padding: SPACING.xxl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: COLORS.surface,
  },
});
