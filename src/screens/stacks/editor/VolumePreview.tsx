import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Figure } from '@/components/Figure';
import { COLORS, SPACING } from '@/constants/theme';
import { formatCount, formatVolume } from '@/domain/format';
import type { StackMeasurement } from '@/domain/stacks/stackMeasurement';

function describeCalculation(measurement: StackMeasurement | null): string {
  if (!measurement) return 'Enter the dimensions';
  const { volumeSter, m3PerSter, pieces } = measurement;
  return volumeSter === null
    ? `Sum of ${formatCount(pieces.length, 'piece')}`
    : `${formatVolume(volumeSter)} ster × ${m3PerSter}`;
}

export function VolumePreview({
  measurement,
}: {
  measurement: StackMeasurement | null;
}): ReactElement {
  return (
    <View aria-live="polite" style={styles.row}>
      <Figure
        variant="figure"
        value={formatVolume(measurement?.volumeM3 ?? 0)}
        unit="m³"
        color={measurement ? COLORS.primary : COLORS.textSecondary}
      />
      <AppText color={COLORS.textSecondary} style={styles.calculation}>
        {describeCalculation(measurement)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  calculation: { flex: 1, textAlign: 'right' },
});
