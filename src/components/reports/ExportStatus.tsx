import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { COLORS, SPACING } from '@/constants/theme';
import type { ExportState } from '@/hooks/useReportExport';
import type { ExportStep } from '@/reports/exportReport';

/** `fraction` is the share of the export time that has passed when the step begins. */
const STEPS: Record<ExportStep, { label: string; fraction: number }> = {
  collecting: { label: 'Collecting the rows…', fraction: 0.05 },
  writing: { label: 'Writing the workbook…', fraction: 0.2 },
  compressing: { label: 'Compressing the file…', fraction: 0.8 },
  printing: { label: 'Printing the pages…', fraction: 0.3 },
  sharing: { label: 'Opening the share sheet…', fraction: 1 },
};

/** Shows the progress or the failure of an export, and nothing otherwise. */
export function ExportStatus({ state }: { state: ExportState }): ReactElement | null {
  if (state.status === 'idle') return null;
  if (state.status === 'failed') {
    return <Notice tone="red" title="The export failed" message={state.message} />;
  }
  const { label, fraction } = STEPS[state.step];
  return (
    <View aria-live="polite" style={styles.progress}>
      <View style={styles.labelRow}>
        {/* The spinner is native, so it keeps turning while the JavaScript thread is busy. */}
        <ActivityIndicator color={COLORS.primary} />
        <AppText variant="bodyStrong">{label}</AppText>
      </View>
      <ProgressBar label="Export progress" fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
