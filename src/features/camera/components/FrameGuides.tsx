import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components';
import { MAX_FONT_SCALE, radii, spacing } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';
import type { Size } from '@/shared/types/size';

import { type Aim, getQuarterTurnDeg } from '../utils/aim';
import { RotatedLayer } from './RotatedLayer';

export interface FrameGuidesProps {
  frameSize: Size;
  aim: Aim | null;
  caption?: string;
  /** Shown at the top. */
  children?: ReactNode;
}

/** The text over the preview. It turns with the phone, so that it always reads upright. */
export function FrameGuides({ frameSize, aim, caption, children }: FrameGuidesProps): ReactElement {
  const { colors } = useTheme();
  return (
    <RotatedLayer frameSize={frameSize} rotationDeg={-getQuarterTurnDeg(aim?.rollDeg ?? 0)}>
      <View style={styles.guides}>
        <View style={styles.top}>{children}</View>
        {caption !== undefined && (
          <View style={[styles.caption, { backgroundColor: colors.scrim }]}>
            <Text variant="caption" color="onPhoto" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {caption}
            </Text>
          </View>
        )}
      </View>
    </RotatedLayer>
  );
}

const styles = StyleSheet.create({
  guides: { flex: 1, justifyContent: 'space-between', padding: spacing.md },
  top: { alignItems: 'center', paddingTop: spacing.xs },
  caption: {
    alignSelf: 'flex-start',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.control,
  },
});
