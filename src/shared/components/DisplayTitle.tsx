import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { spacing, typography } from '../constants/theme';
import { getFittingFontScale } from '../utils/fittingFontScale';
import { Text, type TextProps } from './Text';

export interface DisplayTitleProps extends Omit<TextProps, 'variant'> {
  children: string;
}

/** A screen's heading in the largest type. It grows to 200%, or until a word fills the line. */
export function DisplayTitle(props: DisplayTitleProps): ReactElement {
  const lineWidth = useWindowDimensions().width - 2 * spacing.screen;
  return (
    <Text
      role="heading"
      variant="display"
      maxFontSizeMultiplier={getFittingFontScale(
        props.children,
        typography.display.fontSize,
        lineWidth,
      )}
      {...props}
    />
  );
}
