import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { Text, type TextProps } from '@/shared/components';
import { useTheme } from '@/shared/hooks/useTheme';

import { highlightMatches } from '../utils/highlightMatches';

export interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  terms: string[];
}

export function HighlightedText({ text, terms, ...textProps }: HighlightedTextProps): ReactElement {
  const { colors } = useTheme();
  const matchStyle = {
    color: colors.text,
    backgroundColor: colors.accentBackground,
    borderRadius: 4,
  };
  return (
    <Text {...textProps}>
      {highlightMatches(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <NativeText key={index} style={matchStyle}>
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
