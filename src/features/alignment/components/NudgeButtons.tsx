import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/shared/components';
import { alignmentStrings } from '@/shared/constants/strings/alignment';
import { radii, spacing } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';
import { IDENTITY, type Similarity } from '@/shared/utils/similarity';

const strings = alignmentStrings.nudges;

/** In short edges: about two points on a phone. */
const SHIFT_STEP = 0.005;
const ROTATION_STEP_DEG = 0.5;
const SCALE_STEP = 1.01;

const NUDGE_GROUPS: { icon: LucideIcon; label: string; change: Partial<Similarity> }[][] = [
  [
    { icon: ArrowLeft, label: strings.left, change: { translateX: -SHIFT_STEP } },
    { icon: ArrowUp, label: strings.up, change: { translateY: -SHIFT_STEP } },
    { icon: ArrowDown, label: strings.down, change: { translateY: SHIFT_STEP } },
    { icon: ArrowRight, label: strings.right, change: { translateX: SHIFT_STEP } },
  ],
  [
    { icon: RotateCcw, label: strings.rotateLeft, change: { rotationDeg: -ROTATION_STEP_DEG } },
    { icon: RotateCw, label: strings.rotateRight, change: { rotationDeg: ROTATION_STEP_DEG } },
    { icon: ZoomOut, label: strings.smaller, change: { scale: 1 / SCALE_STEP } },
    { icon: ZoomIn, label: strings.larger, change: { scale: SCALE_STEP } },
  ],
];

export interface NudgeButtonsProps {
  onNudge: (change: Similarity) => void;
}

/** Fine steps, and the alternative to the gestures. */
export function NudgeButtons({ onNudge }: NudgeButtonsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.groups}>
      {NUDGE_GROUPS.map((nudges, index) => (
        <View key={index} style={[styles.group, { backgroundColor: colors.surfaceMuted }]}>
          {nudges.map(({ icon, label, change }) => (
            <IconButton
              key={label}
              icon={icon}
              label={label}
              onPress={() => onNudge({ ...IDENTITY, ...change })}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  group: { flexDirection: 'row', borderRadius: radii.pill },
});
