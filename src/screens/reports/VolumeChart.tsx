import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Figure } from '@/components/Figure';
import { COLORS, SPACING } from '@/constants/theme';
import { formatVolume } from '@/domain/format';
import type { ChartBar } from '@/reports/reportPreview';

const BAR_HEIGHT = 12;

/** Horizontal bars, which leave room for long labels. The longest bar fills the width. */
export function VolumeChart({ bars }: { bars: readonly ChartBar[] }): ReactElement {
  const maxVolumeM3 = Math.max(...bars.map(({ volumeM3 }) => volumeM3), Number.MIN_VALUE);
  return (
    <View style={styles.chart}>
      {bars.map(({ label, volumeM3 }, index) => (
        <View
          key={index}
          accessible
          aria-label={`${label}: ${formatVolume(volumeM3)} m³`}
          style={styles.entry}
        >
          <View style={styles.labelRow}>
            <AppText numberOfLines={2} style={styles.label}>
              {label}
            </AppText>
            <Figure value={formatVolume(volumeM3)} unit="m³" />
          </View>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * volumeM3) / maxVolumeM3}%` }]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.md },
  entry: { gap: SPACING.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
  track: { borderRadius: BAR_HEIGHT / 2, backgroundColor: COLORS.background },
  bar: {
    minWidth: SPACING.xs,
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: COLORS.primary,
  },
});
