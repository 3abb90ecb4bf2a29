import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { RingsMark } from '@/shared/components';
import { durationsMs, radii, shadows, spacing, themes } from '@/shared/constants/theme';

import { SeasonalTree } from './SeasonalTree';

const FRAMES = [
  { season: 'spring', left: '12%', top: '9%', rotate: '-6deg' },
  { season: 'summer', left: '60%', top: '12%', rotate: '6deg' },
  { season: 'autumn', left: '57%', top: '58%', rotate: '-4deg' },
  { season: 'winter', left: '10%', top: '55%', rotate: '5deg' },
] as const;

export interface WelcomeIllustrationProps {
  size: number;
}

export function WelcomeIllustration({ size }: WelcomeIllustrationProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <RingsMark size={size} ringCount={6} />
      {FRAMES.map(({ season, left, top, rotate }, index) => (
        <Animated.View
          key={season}
          entering={FadeIn.delay(index * durationsMs.short)}
          style={[styles.position, { left, top }]}
        >
          <View style={[styles.frame, { transform: [{ rotate }] }]}>
            <View style={styles.picture}>
              <SeasonalTree season={season} />
            </View>
          </View>
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', width: '31%', height: '36%' },
  frame: {
    flex: 1,
    padding: spacing.xs,
    borderRadius: radii.control + spacing.xs,
    backgroundColor: themes.light.colors.surface,
    boxShadow: shadows.floating,
  },
  picture: { flex: 1, borderRadius: radii.control, overflow: 'hidden' },
});
