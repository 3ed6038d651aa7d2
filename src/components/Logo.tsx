import type { ReactElement } from 'react';
import Svg, { Circle, G } from 'react-native-svg';

import { COLORS } from '@/constants/theme';

const LOG_CENTERS = [
  { cx: 36, cy: 20 },
  { cx: 18, cy: 51 },
  { cx: 54, cy: 51 },
];

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 72 72">
      {LOG_CENTERS.map((center) => (
        <G key={center.cx}>
          <Circle {...center} r={15.5} fill="none" stroke={COLORS.accent} strokeWidth={4} />
          <Circle {...center} r={4.5} fill={COLORS.accent} />
        </G>
      ))}
    </Svg>
  );
}
