import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';

import { COLORS } from '@/constants/theme';

const RINGS = [
  { radius: 8, strokeWidth: 1.6 },
  { radius: 17, strokeWidth: 2.8 },
  { radius: 27, strokeWidth: 1.2 },
  { radius: 38, strokeWidth: 3.6 },
  { radius: 47, strokeWidth: 1.4 },
  { radius: 61, strokeWidth: 4 },
  { radius: 72, strokeWidth: 1.2 },
  { radius: 83, strokeWidth: 2.6 },
  { radius: 95, strokeWidth: 1.2 },
];

interface GrowthRingsProps {
  size: number;
  /** Offsets within the parent, which must clip its overflow. */
  style: StyleProp<ViewStyle>;
}

export function GrowthRings({ size, style }: GrowthRingsProps): ReactElement {
  return (
    <View aria-hidden style={[styles.rings, style]}>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        {RINGS.map(({ radius, strokeWidth }) => (
          <Ellipse
            key={radius}
            cx={106 - radius * 0.07}
            cy={96 + radius * 0.04}
            rx={radius}
            ry={radius * 0.95}
            fill="none"
            stroke={COLORS.primaryRings}
            strokeWidth={strokeWidth}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ rings: { position: 'absolute', pointerEvents: 'none' } });
