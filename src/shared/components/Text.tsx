import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, typography } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

/** Display text is large already, and at 200% one word would not fit a line. */
const MAX_DISPLAY_FONT_SCALE = 1.4;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? MAX_DISPLAY_FONT_SCALE : undefined}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
