import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { COLORS } from '@/constants/theme';

const LOG_TRANSFORMS = [
  'translate(0 -53.1)',
  'translate(-46 26.6) rotate(-115)',
  'translate(46 26.6) rotate(80)',
];

/** The mark of `assets/icons/logo.svg`, for use on the primary colour. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="-90 -103 180 180">
      {LOG_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform}>
          <Circle r={43.5} fill={COLORS.accent} />
          <G fill="none" stroke={COLORS.primary}>
            <Circle r={34.5} strokeWidth={3.6} />
            <Ellipse cx={-1.6} cy={1.4} rx={23.5} ry={22.5} strokeWidth={2.6} />
            <Ellipse cx={-3} cy={2.6} rx={13} ry={12.2} strokeWidth={2.6} />
          </G>
          <Circle cx={-3.6} cy={3.2} r={4} fill={COLORS.primary} />
          <Path d="M-3.6 3.2L20.5 -27.5L27.5 -20.5Z" fill={COLORS.primary} />
        </G>
      ))}
    </Svg>
  );
}
