import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { radii } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { buildRingPath } from '../utils/ringPath';
import { Icon } from './Icon';

export interface RingsMarkProps {
  size?: number;
  ringCount?: number;
  /** Shown in a disc at the centre. */
  icon?: LucideIcon;
}

export function RingsMark({ size = 168, ringCount = 4, icon }: RingsMarkProps): ReactElement {
  const { colors } = useTheme();
  const ringSpacing = (size * 0.47) / ringCount;
  const discSize = size * 0.36;
  return (
    <View aria-hidden style={styles.center}>
      <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
        {Array.from({ length: ringCount }, (_, index) => (
          <Path
            key={index}
            d={buildRingPath(ringSpacing * (index + 1), index)}
            fill="none"
            stroke={colors.ring}
          />
        ))}
        <Circle r={2} fill={colors.textSecondary} />
      </Svg>
      {icon && (
        <View
          style={[
            styles.center,
            styles.disc,
            { width: discSize, height: discSize, backgroundColor: colors.surfaceMuted },
          ]}
        >
          <Icon icon={icon} size={discSize * 0.46} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  disc: { position: 'absolute', borderRadius: radii.pill },
});
