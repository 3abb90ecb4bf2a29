import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, shadows } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';

import type { ImportSource } from '../types';
import { SourceImage } from './SourceImage';

const PRINT_SIZE = 132;
const PRINT_TRANSFORMS = [
  [],
  [{ translateX: -74 }, { translateY: 10 }, { rotate: '-10deg' }, { scale: 0.86 }],
  [{ translateX: 74 }, { translateY: 10 }, { rotate: '10deg' }, { scale: 0.86 }],
];

/** Shows the first three of `sources` as prints that are fanned out. */
export function PhotoFan({ sources }: { sources: ImportSource[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.fan}>
      {sources.slice(0, PRINT_TRANSFORMS.length).map(({ id, previewUri }, index) => (
        <View
          key={id}
          style={[
            styles.print,
            {
              backgroundColor: colors.surface,
              zIndex: PRINT_TRANSFORMS.length - index,
              transform: PRINT_TRANSFORMS[index],
            },
          ]}
        >
          <SourceImage uri={previewUri} style={styles.image} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { height: PRINT_SIZE + 24, alignItems: 'center', justifyContent: 'center' },
  print: {
    position: 'absolute',
    width: PRINT_SIZE,
    padding: 5,
    borderRadius: radii.control,
    boxShadow: shadows.floating,
  },
  image: { borderRadius: radii.small },
});
