import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS } from '@/constants/theme';

import { AppText } from './AppText';

interface FigureProps {
  value: string;
  unit?: string;
  variant?: 'figure' | 'rowFigure';
  color?: string;
  unitColor?: string;
}

/** A number with a smaller unit. It shrinks to fit, because a cut-off number misleads. */
export function Figure({
  value,
  unit,
  variant = 'rowFigure',
  color,
  unitColor = COLORS.textSecondary,
}: FigureProps): ReactElement {
  return (
    <AppText variant={variant} color={color} numberOfLines={1} adjustsFontSizeToFit>
      {value}
      {unit !== undefined && (
        <AppText variant="caption" color={unitColor} style={styles[variant]}>
          {` ${unit}`}
        </AppText>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  figure: { fontSize: 15, fontWeight: '600' },
  rowFigure: { fontSize: 13, fontWeight: '600' },
});
