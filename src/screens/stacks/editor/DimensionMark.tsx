import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { G, Path, Text } from 'react-native-svg';

import { COLORS } from '@/constants/theme';

const FONT_FAMILY = Platform.select({ ios: 'System', default: 'sans-serif' });

interface DimensionMarkProps {
  /** The SVG path of the measuring line with its end ticks. */
  path: string;
  label: string;
  labelPosition: { x: number; y: number; textAnchor: 'start' | 'middle' | 'end' };
  isActive: boolean;
}

/** A measuring line in a diagram, for use inside an `Svg`. */
export function DimensionMark({
  path,
  label,
  labelPosition,
  isActive,
}: DimensionMarkProps): ReactElement {
  const color = isActive ? COLORS.primary : COLORS.textSecondary;
  return (
    <G>
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={isActive ? 3.5 : 1.2}
        strokeLinecap="round"
      />
      <Text
        {...labelPosition}
        fill={color}
        fontFamily={FONT_FAMILY}
        fontSize={isActive ? 14 : 12}
        fontWeight={isActive ? '700' : '400'}
      >
        {label}
      </Text>
    </G>
  );
}
