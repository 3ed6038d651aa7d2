import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { COLORS, SPACING, TONES } from '@/constants/theme';
import { formatCount, formatNumber } from '@/domain/format';
import type { ClassCount } from '@/domain/tally/tallyTotals';

const PLOT_HEIGHT = 120;
const LABEL_WIDTH = 48;
const LABEL_HEIGHT = 20;
/** More labels than this would overlap on a 360-point screen. */
const MAX_LABEL_COUNT = 10;

/** A histogram that always fits the screen: with many classes, only some bars are labelled. */
export function DiameterChart({ classCounts }: { classCounts: ClassCount[] }): ReactElement {
  const maxTreeCount = Math.max(...classCounts.map(({ treeCount }) => treeCount));
  const tallestIndex = classCounts.findIndex(({ treeCount }) => treeCount === maxTreeCount);
  const labelInterval = Math.ceil(classCounts.length / MAX_LABEL_COUNT);
  const description = classCounts
    .filter(({ treeCount }) => treeCount > 0)
    .map((bar) => `${bar.diameterClassCm} cm: ${formatCount(bar.treeCount, 'tree')}`)
    .join(', ');

  return (
    <Card title="Diameter distribution">
      <View accessible role="img" aria-label={description} style={styles.chart}>
        {classCounts.map(({ diameterClassCm, treeCount }, index) => {
          const isLabelled = (index - tallestIndex) % labelInterval === 0;
          const hasCountLabel = labelInterval === 1 ? treeCount > 0 : index === tallestIndex;
          return (
            <View key={diameterClassCm} style={styles.column}>
              <ChartLabel text={hasCountLabel ? formatNumber(treeCount) : ''} color={COLORS.text} />
              <View
                style={[
                  styles.bar,
                  { height: Math.ceil((treeCount / maxTreeCount) * PLOT_HEIGHT) },
                  treeCount === maxTreeCount && styles.tallestBar,
                ]}
              />
              <View style={styles.axis} />
              <ChartLabel
                text={isLabelled ? `${diameterClassCm}` : ''}
                color={COLORS.textSecondary}
              />
            </View>
          );
        })}
      </View>
      <AppText variant="secondary" style={styles.caption}>
        Trees per diameter class (cm)
      </AppText>
    </Card>
  );
}

function ChartLabel({ text, color }: { text: string; color: string }): ReactElement {
  return (
    <View style={styles.label}>
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1.2}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, minWidth: 0, alignItems: 'center' },
  bar: {
    width: '76%',
    maxWidth: 44,
    borderTopLeftRadius: SPACING.xs,
    borderTopRightRadius: SPACING.xs,
    backgroundColor: TONES.green.foreground,
  },
  tallestBar: { backgroundColor: COLORS.primary },
  axis: { alignSelf: 'stretch', height: 1, backgroundColor: COLORS.switchTrack },
  label: {
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  caption: { marginTop: -SPACING.sm, textAlign: 'center' },
});
