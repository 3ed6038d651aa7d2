import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, TOUCH_TARGET } from '@/constants/theme';

import { Touchable } from './Touchable';

interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch with a touch target for gloves, which the platform switches lack. */
export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET.standard, justifyContent: 'center' },
  track: { width: 52, padding: 3, borderRadius: 16, backgroundColor: COLORS.switchTrack },
  trackOn: { alignItems: 'flex-end', backgroundColor: COLORS.primary },
  thumb: { width: 25, height: 25, borderRadius: 13, backgroundColor: COLORS.surface },
});
