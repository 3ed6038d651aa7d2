import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { COLORS } from '@/constants/theme';

/** The cut end of a log, for use inside an `Svg`. */
export function LogEnd({ cx, cy, r }: { cx: number; cy: number; r: number }): ReactElement {
  return (
    <G>
      <Circle cx={cx} cy={cy} r={r} fill={COLORS.wood} stroke={COLORS.bark} strokeWidth={1.5} />
      <Circle cx={cx} cy={cy} r={r * 0.55} fill="none" stroke={COLORS.woodShade} strokeWidth={1} />
      <Circle cx={cx} cy={cy} r={r * 0.12} fill={COLORS.woodShade} />
    </G>
  );
}
