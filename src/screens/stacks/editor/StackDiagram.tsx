import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';

import { LogEnd } from '@/components/LogEnd';
import { COLORS } from '@/constants/theme';

import { DimensionMark } from './DimensionMark';

export type StackDimension = 'lengthM' | 'widthM' | 'heightM';

const LOG_RADIUS = 10;
const LOG_DEPTH = { x: 30, y: -16 };
/** Bottom row first and left to right, which is also the order in which logs cover each other. */
const LOG_CENTERS = [8, 7, 8, 7].flatMap((logCount, rowIndex) =>
  Array.from({ length: logCount }, (_, columnIndex) => ({
    cx: 74 + (columnIndex * 2 + (rowIndex % 2)) * LOG_RADIUS,
    cy: 82 - rowIndex * 17.5,
  })),
);

const MARKS = [
  {
    dimension: 'lengthM',
    label: 'Length',
    path: 'M64 100H224M64 96v8M224 96v8',
    labelPosition: { x: 144, y: 117, textAnchor: 'middle' },
  },
  {
    dimension: 'widthM',
    label: 'Width',
    path: 'M233 96l28 -15M231 92.5l4 7M259 77.5l4 7',
    labelPosition: { x: 248, y: 108, textAnchor: 'start' },
  },
  {
    dimension: 'heightM',
    label: 'Height',
    path: 'M54 20V92M50 20h8M50 92h8',
    labelPosition: { x: 46, y: 61, textAnchor: 'end' },
  },
] as const;

export function StackDiagram({
  activeDimension,
}: {
  activeDimension: StackDimension | null;
}): ReactElement {
  const activeLabel = MARKS.find(({ dimension }) => dimension === activeDimension)?.label;
  return (
    <View
      accessible
      role="img"
      aria-label={
        activeLabel ? `Stack diagram, ${activeLabel.toLowerCase()} marked` : 'Stack diagram'
      }
    >
      <Svg width="100%" height={122} viewBox="0 0 296 122">
        {LOG_CENTERS.map(({ cx, cy }) => {
          const axis = { x1: cx, y1: cy, x2: cx + LOG_DEPTH.x, y2: cy + LOG_DEPTH.y };
          return (
            <G key={`${cx},${cy}`} strokeLinecap="round">
              <Line {...axis} stroke={COLORS.bark} strokeWidth={LOG_RADIUS * 2 + 1} />
              <Line {...axis} stroke={COLORS.woodShade} strokeWidth={LOG_RADIUS * 2 - 2} />
            </G>
          );
        })}
        {LOG_CENTERS.map((center) => (
          <LogEnd key={`${center.cx},${center.cy}`} {...center} r={LOG_RADIUS} />
        ))}
        {MARKS.map(({ dimension, ...mark }) => (
          <DimensionMark key={dimension} {...mark} isActive={dimension === activeDimension} />
        ))}
      </Svg>
    </View>
  );
}
