import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { formatNumber } from '@/domain/format';
import { useLayers } from '@/hooks/useLayers';

/** Renders nothing unless an import is running. */
export function ImportProgressCard(): ReactElement | null {
  const importState = useLayers('importState');
  const cancelImport = useLayers('cancelImport');
  if (importState.status !== 'importing') return null;

  const { featureCount, fraction } = importState.progress;
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="rowTitle" numberOfLines={1}>
            {importState.fileName}
          </AppText>
          <AppText variant="secondary">
            {featureCount === 0
              ? 'Opening the file…'
              : `Reading shapes · ${formatNumber(featureCount)} so far`}
          </AppText>
        </View>
        <Button label="Cancel" variant="text" onPress={cancelImport} />
      </View>
      <ProgressBar fraction={fraction} label="Import progress" />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.md,
    paddingTop: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: COLORS.highlightBorder,
    backgroundColor: COLORS.highlight,
  },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  texts: { flex: 1 },
});
