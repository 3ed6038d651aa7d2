import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import type { PieceValues } from '@/domain/stacks/stackFormValues';

import { DimensionMark } from './DimensionMark';

export function LogDiagram({
  activeDimension,
}: {
  activeDimension: keyof PieceValues | null;
}): ReactElement {
  return (
    <View accessible role="img" aria-label="Log diagram">
      <Svg width="100%" height={84} viewBox="0 0 296 84">
        <Path
          d="M36 20L260 24a8 14 0 0 1 0 28L36 56z"
          fill={COLORS.woodShade}
          stroke={COLORS.bark}
          strokeWidth={1.5}
        />
        <Path
          d="M62 30h44M84 45h42M170 32h52M196 44h44"
          stroke={COLORS.bark}
          strokeLinecap="round"
        />
        <Ellipse
          cx={36}
          cy={38}
          rx={11}
          ry={18}
          fill={COLORS.wood}
          stroke={COLORS.bark}
          strokeWidth={1.5}
        />
        <Ellipse cx={36} cy={38} rx={5.5} ry={10} fill="none" stroke={COLORS.woodShade} />
        <DimensionMark
          label="Length"
          path="M36 64H262M36 60v8M262 60v8"
          labelPosition={{ x: 149, y: 80, textAnchor: 'middle' }}
          isActive={activeDimension === 'pieceLengthM'}
        />
        <DimensionMark
          label="Mid-diameter"
          path="M149 21V55M144 21h10M144 55h10"
          labelPosition={{ x: 149, y: 13, textAnchor: 'middle' }}
          isActive={activeDimension === 'pieceDiameterCm'}
        />
      </Svg>
    </View>
  );
}
