import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { COLORS, TYPOGRAPHY } from '@/constants/theme';

export const MAX_FONT_SCALE = 1.5;

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: string;
}

export function AppText({ variant = 'body', color, style, ...props }: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[{ color: COLORS.text }, TYPOGRAPHY[variant], color !== undefined && { color }, style]}
      {...props}
    />
  );
}
