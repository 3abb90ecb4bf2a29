import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, typography } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

/** Headings are large already. Like the system's own, they grow less, so that a word fits a line. */
const MAX_HEADING_FONT_SCALES: Partial<Record<keyof typeof typography, number>> = {
  display: 1.4,
  title: 1.6,
  cardTitle: 1.7,
};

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
      maxFontSizeMultiplier={MAX_HEADING_FONT_SCALES[variant]}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
