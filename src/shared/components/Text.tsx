import { type ReactElement, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, MAX_FONT_SCALE, typography } from '../constants/theme';
import { FontScalingContext } from '../hooks/useHasLargeText';
import { useTheme } from '../hooks/useTheme';

const HEADING_VARIANTS: (keyof typeof typography)[] = ['display', 'title', 'cardTitle'];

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
      allowFontScaling={use(FontScalingContext)}
      maxFontSizeMultiplier={HEADING_VARIANTS.includes(variant) ? MAX_FONT_SCALE : undefined}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
