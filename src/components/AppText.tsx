import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { COLORS, TYPOGRAPHY } from '@/constants/theme';

export const MAX_FONT_SCALE = 1.5;
/** Text that is large already grows less, so that the header leaves room for the content. */
const LARGE_TEXT = { minFontSize: 26, maxFontScale: 1.1 };

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: string;
}

export function AppText({ variant = 'body', color, style, ...props }: AppTextProps): ReactElement {
  const isLarge = TYPOGRAPHY[variant].fontSize >= LARGE_TEXT.minFontSize;
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? LARGE_TEXT.maxFontScale : MAX_FONT_SCALE}
      style={[{ color: COLORS.text }, TYPOGRAPHY[variant], color !== undefined && { color }, style]}
      {...props}
    />
  );
}
