import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { COLORS, SPACING, TOUCH_TARGET } from '@/constants/theme';

/** Below this, a layer that is switched on would look missing. */
const MIN_PERCENT = 10;

interface OpacitySliderProps {
  opacity: number;
  /** Called when the thumb is released, because each change redraws and saves the layer. */
  onChange: (opacity: number) => void;
}

export function OpacitySlider({ opacity, onChange }: OpacitySliderProps): ReactElement {
  const [draggedPercent, setDraggedPercent] = useState<number | null>(null);
  const percent = Math.round(opacity * 100);
  return (
    <View style={styles.row}>
      <AppText variant="label">Opacity</AppText>
      <Slider
        aria-label="Opacity"
        value={percent}
        minimumValue={MIN_PERCENT}
        maximumValue={100}
        step={5}
        tapToSeek
        minimumTrackTintColor={COLORS.primary}
        maximumTrackTintColor={COLORS.switchTrack}
        thumbTintColor={COLORS.primary}
        onValueChange={setDraggedPercent}
        onSlidingComplete={(value) => {
          setDraggedPercent(null);
          onChange(value / 100);
        }}
        style={styles.slider}
      />
      <AppText variant="bodyStrong" style={styles.value}>
        {draggedPercent ?? percent}%
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  slider: { flex: 1, height: TOUCH_TARGET.standard },
  value: { minWidth: 44, textAlign: 'right' },
});
