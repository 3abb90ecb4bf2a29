import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { getMaxDisplayFontScale } from '../utils/fontScale';
import { Text, type TextProps } from './Text';

export interface DisplayTitleProps extends Omit<TextProps, 'variant'> {
  children: string;
}

/** A screen's heading in the largest type. It grows to 200%, or until a word fills the line. */
export function DisplayTitle(props: DisplayTitleProps): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <Text
      role="heading"
      variant="display"
      maxFontSizeMultiplier={getMaxDisplayFontScale(props.children, width)}
      {...props}
    />
  );
}
