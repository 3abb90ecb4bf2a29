import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs, radii, shadows, sizes } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';

const INITIAL_PERCENT = 50;
const ACCESSIBILITY_STEP_PERCENT = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface WipeViewProps {
  width: number;
  height: number;
  /** Shown to the left of the divider. Both layers are centred in the view. */
  left: ReactNode;
  right: ReactNode;
  label: string;
  /** Describes the divider's position, from 0 to 100, to a screen reader. */
  formatValue: (percent: number) => string;
}

/** Two layers and a divider that follows the finger. A drag changes only transforms, on the UI thread. */
export function WipeView({
  width,
  height,
  left,
  right,
  label,
  formatValue,
}: WipeViewProps): ReactElement {
  const { colors } = useTheme();
  const percent = useSharedValue(INITIAL_PERCENT);
  const [settledPercent, setSettledPercent] = useState(INITIAL_PERCENT);

  function moveDivider({ x }: { x: number }): void {
    'worklet';
    percent.set(clamp((x / width) * 100, 0, 100));
  }

  const pan = Gesture.Pan()
    .withTestId('wipe-pan')
    .minDistance(0)
    .onBegin(moveDivider)
    .onUpdate(moveDivider)
    .onFinalize(() => scheduleOnRN(setSettledPercent, Math.round(percent.get())));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const nextPercent = clamp(settledPercent + direction * ACCESSIBILITY_STEP_PERCENT, 0, 100);
    percent.set(withTiming(nextPercent, { duration: durationsMs.short }));
    setSettledPercent(nextPercent);
  }

  // The clip moves with the divider, and its content moves back by the same distance.
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (percent.get() / 100) * width }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (-percent.get() / 100) * width }],
  }));

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={settledPercent}
        aria-valuetext={formatValue(settledPercent)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        collapsable={false}
        style={[styles.clip, { width, height }]}
      >
        <View style={styles.layer}>{left}</View>
        <Animated.View style={[styles.layer, styles.clip, dividerStyle]}>
          <Animated.View
            style={[styles.layer, { backgroundColor: colors.background }, contentStyle]}
          >
            {right}
          </Animated.View>
        </Animated.View>
        <Animated.View style={[styles.divider, { backgroundColor: colors.onPhoto }, dividerStyle]}>
          <View testID="wipe-handle" style={[styles.handle, { backgroundColor: colors.onPhoto }]}>
            <Icon icon={ChevronsLeftRight} color="onPhotoInverse" />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  layer: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  divider: {
    position: 'absolute',
    left: -1,
    width: 2,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: shadows.pin,
  },
});
