import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Figure } from './Figure';

export interface Stat {
  label: string;
  value: string;
  unit?: string;
}

export function StatBoxes({ stats }: { stats: readonly Stat[] }): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, unit }) => (
        <View key={label} style={styles.box}>
          <AppText variant="label" numberOfLines={1}>
            {label}
          </AppText>
          <Figure value={value} unit={unit} color={COLORS.primary} unitColor={COLORS.primary} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  box: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: COLORS.highlightBorder,
    backgroundColor: COLORS.highlight,
  },
});
