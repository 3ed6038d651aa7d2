import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow } from '@/components/Button';
import { ExportStatus } from '@/components/reports/ExportStatus';
import { COLORS, SCREEN_MARGIN, SHADOWS, SPACING } from '@/constants/theme';
import type { ExportState } from '@/hooks/useReportExport';
import type { ExportFormat } from '@/reports/exportReport';

interface ExportBarProps {
  state: ExportState;
  onExport: (format: ExportFormat) => void;
}

/** The fixed bar above the tabs. A running export's progress replaces its buttons. */
export function ExportBar({ state, onExport }: ExportBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <ExportStatus state={state} />
      {state.status !== 'running' && (
        <ButtonRow>
          <Button
            variant="secondary"
            icon="document-text-outline"
            label="Share PDF"
            onPress={() => onExport('pdf')}
          />
          <Button icon="grid-outline" label="Share Excel" onPress={() => onExport('xlsx')} />
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 68,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
    backgroundColor: COLORS.surface,
    ...SHADOWS.bottomBar,
  },
});
