import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { MenuRow, type MenuRowProps } from '@/components/MenuRow';
import { Notice } from '@/components/Notice';
import { COLORS, SPACING } from '@/constants/theme';
import { joinLabels } from '@/domain/format';
import type { Position } from '@/domain/records';
import { useContainingFeature } from '@/hooks/useContainingFeature';
import { useToast } from '@/hooks/useFeedback';
import { useLayers } from '@/hooks/useLayers';

import { formatAccuracy, formatCoordinates, getAccessProblem } from './positionTexts';
import { usePositionCapture } from './usePositionCapture';

const POOR_ACCURACY_M = 25;

interface PositionFieldProps {
  position: Position | null;
  onChange: (position: Position | null) => void;
  /** Called once after a capture inside a polygon of a visible layer. */
  onContainingFeature?: (name: string) => void;
  /** Hides the button that clears the position. */
  isRequired?: boolean;
}

export function PositionField(props: PositionFieldProps): ReactElement {
  const { position, onChange, onContainingFeature, isRequired = false } = props;
  const toast = useToast();
  const findContainingFeature = useLayers('findContainingFeature');
  const feature = useContainingFeature(position);
  const { status, access, startCapture, stopCapture } = usePositionCapture({
    onImprove: onChange,
    onFinish(fix) {
      findContainingFeature(fix).then(
        (result) => result && onContainingFeature?.(result.name),
        (error: unknown) => toast.showError('The map layers could not be read.', error),
      );
    },
  });
  const isCapturing = status === 'capturing';
  const accessProblem = getAccessProblem(access);
  const isPoorFix = (position?.accuracyM ?? 0) > POOR_ACCURACY_M;

  function capturePosition(): void {
    startCapture().catch((error: unknown) => toast.showError('Location is not available.', error));
  }

  function getRowContent(): Pick<MenuRowProps, 'title' | 'subtitle' | 'tone'> {
    if (position) {
      const subtitle = joinLabels(
        formatAccuracy(position) ?? 'Chosen on the map',
        isCapturing ? 'improving…' : feature && `inside “${feature.name}” on ${feature.layerName}`,
      );
      return { title: formatCoordinates(position), subtitle, tone: isPoorFix ? 'amber' : 'green' };
    }
    if (isCapturing) return { title: 'Finding your position…', subtitle: 'This needs open sky.' };
    if (accessProblem) {
      return { title: accessProblem.title, subtitle: accessProblem.remedy, tone: 'amber' };
    }
    return { title: 'Capture position', subtitle: 'Tap to use the GPS. It needs no signal.' };
  }

  function getWarning(): string | undefined {
    if (status === 'timedOut') return 'No GPS fix. Move to open sky and try again.';
    if (status === 'refused' && position && accessProblem) return accessProblem.title;
    if (isCapturing || !isPoorFix) return undefined;
    return 'Poor GPS fix. You can save it, or capture it again under open sky.';
  }

  const rowContent = getRowContent();
  const warning = getWarning();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <MenuRow
          {...rowContent}
          icon="locate"
          accessibilityLabel={position ? `Capture position again, ${rowContent.title}` : undefined}
          accessory={isCapturing ? <ActivityIndicator color={COLORS.primary} /> : null}
          onPress={isCapturing ? undefined : capturePosition}
          style={styles.content}
        />
        {isCapturing && <Button label="Stop" variant="text" onPress={stopCapture} />}
        {!isCapturing && position && !isRequired && (
          <IconButton icon="close-circle" label="Clear position" onPress={() => onChange(null)} />
        )}
      </View>
      {warning !== undefined && (
        <View style={styles.warning}>
          <Notice tone="amber" message={warning} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  content: { flex: 1 },
  warning: { marginBottom: SPACING.md },
});
