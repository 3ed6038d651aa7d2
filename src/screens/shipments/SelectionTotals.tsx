import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Figure } from '@/components/Figure';
import { COLORS, SPACING } from '@/constants/theme';
import { formatCount, formatVolume, joinLabels } from '@/domain/format';
import type { VolumeTotals } from '@/domain/volumeTotals';

/** The running total of the chosen stacks. */
export function SelectionTotals({ stackCount, volumeSter, volumeM3 }: VolumeTotals): ReactElement {
  return (
    <View aria-live="polite" style={styles.row}>
      <Figure
        variant="figure"
        value={formatVolume(volumeM3)}
        unit="m³"
        color={COLORS.primary}
        unitColor={COLORS.primary}
      />
      <AppText variant="secondary" style={styles.details}>
        {joinLabels(
          formatCount(stackCount, 'stack'),
          volumeSter !== null && `${formatVolume(volumeSter)} ster`,
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  details: { flex: 1, textAlign: 'right' },
});
