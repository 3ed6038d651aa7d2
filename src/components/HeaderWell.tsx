import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Figure } from './Figure';

/** The darker row in a header that holds figures and a tag. */
export function HeaderWell({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.well}>{children}</View>;
}

interface HeaderFigureProps {
  label: string;
  value: string;
  unit?: string;
}

export function HeaderFigure({ label, value, unit }: HeaderFigureProps): ReactElement {
  return (
    <View style={styles.figure}>
      <AppText variant="label" color={COLORS.onPrimarySecondary} numberOfLines={1}>
        {label}
      </AppText>
      <Figure
        value={value}
        unit={unit}
        variant="figure"
        color={COLORS.onPrimary}
        unitColor={COLORS.onPrimarySecondary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.primaryWell,
  },
  figure: { flexGrow: 1, flexShrink: 1 },
});
