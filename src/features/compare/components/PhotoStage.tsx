import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import type { Size } from '@/shared/types/size';

export interface PhotoStageProps {
  children: (bounds: Size) => ReactNode;
}

/** Takes the screen's free space, and centres content that is sized to it. */
export function PhotoStage({ children }: PhotoStageProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const [bounds, setBounds] = useState<Size | null>(null);
  return (
    <View
      testID="photo-stage"
      style={[styles.stage, hasLargeText && styles.scrollingStage]}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) {
          setBounds(layout);
        }
      }}
    >
      <View style={styles.content}>{bounds && children(bounds)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  // On a screen that does not scroll, a minimum would push the controls over each other.
  scrollingStage: { minHeight: sizes.minStageHeight },
  content: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
