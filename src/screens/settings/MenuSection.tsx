import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowCard } from '@/components/Card';
import { SPACING } from '@/constants/theme';

/** A card of rows under a small heading. */
export function MenuSection(props: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <AppText variant="label" role="heading" style={styles.title}>
        {props.title}
      </AppText>
      <RowCard>{props.children}</RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.xs },
  title: { marginLeft: SPACING.xs },
});
