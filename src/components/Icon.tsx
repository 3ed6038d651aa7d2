import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { COLORS } from '@/constants/theme';

export const ICON_FONTS = { ...Ionicons.font, ...MaterialCommunityIcons.font };

/** An Ionicons name, or a MaterialCommunityIcons name where Ionicons has no such icon. */
export type IconName =
  keyof typeof Ionicons.glyphMap | { material: keyof typeof MaterialCommunityIcons.glyphMap };

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 22, color = COLORS.primary }: IconProps): ReactElement {
  return typeof name === 'string' ? (
    <Ionicons name={name} size={size} color={color} aria-hidden />
  ) : (
    <MaterialCommunityIcons name={name.material} size={size} color={color} aria-hidden />
  );
}
