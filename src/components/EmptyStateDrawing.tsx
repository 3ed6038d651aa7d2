import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { COLORS, SHADOWS, TONES } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { LogEnd } from './LogEnd';

const LOG_CENTERS = [
  { cx: 72, cy: 95 },
  { cx: 93, cy: 95 },
  { cx: 114, cy: 95 },
  { cx: 82.5, cy: 77 },
  { cx: 103.5, cy: 77 },
  { cx: 93, cy: 59 },
];

function getConiferPath(centerX: number, height: number): string {
  const unit = height / 10;
  const rightSide = `l${1.7 * unit} ${3.2 * unit}h${-0.8 * unit}l${1.6 * unit} ${2.9 * unit}h${-0.9 * unit}l${1.6 * unit} ${2.9 * unit}h${-2.8 * unit}v${unit}`;
  const leftSide = `v${-unit}h${-2.8 * unit}l${1.6 * unit} ${-2.9 * unit}h${-0.9 * unit}l${1.6 * unit} ${-2.9 * unit}h${-0.8 * unit}`;
  return `M${centerX} ${106 - height}${rightSide}h${-0.8 * unit}${leftSide}z`;
}

/** A forest landing with a badge that names the missing thing. */
export function EmptyStateDrawing({ icon }: { icon: IconName }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={180} height={112} viewBox="0 0 180 112">
        <Circle cx={90} cy={56} r={50} fill={TONES.green.background} />
        <Path d={getConiferPath(142, 56)} fill={COLORS.accent} />
        <Path d={getConiferPath(22, 50)} fill={COLORS.accent} />
        <Path d={getConiferPath(46, 84)} fill={COLORS.primary} />
        {LOG_CENTERS.map((center) => (
          <LogEnd key={`${center.cx},${center.cy}`} {...center} r={10} />
        ))}
        <Line
          x1={4}
          y1={107}
          x2={176}
          y2={107}
          stroke={COLORS.primary}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.badge}>
        <Icon name={icon} size={22} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 2,
    right: 30,
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 21,
    backgroundColor: COLORS.surface,
    ...SHADOWS.card,
  },
});
