import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '@/constants/theme';

/** The part of a sheet that scrolls, so that its buttons stay on the screen above the keyboard. */
export function SheetBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // It spans the panel's padding, so that rows of chips can scroll to the screen's edges.
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});
