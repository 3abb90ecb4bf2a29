import { type ReactElement, useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

export interface FadeProps {
  color: string;
  height: number;
  topOpacity: number;
  bottomOpacity: number;
}

/** A full-width vertical gradient of one colour. */
export function Fade({ color, height, topOpacity, bottomOpacity }: FadeProps): ReactElement {
  const gradientId = useId();
  return (
    <Svg width="100%" height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={topOpacity} />
          <Stop offset="1" stopColor={color} stopOpacity={bottomOpacity} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
