import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/shared/constants/theme';
import type { Size } from '@/shared/types/size';

export interface PhotoStageProps {
  children: (bounds: Size) => ReactNode;
}

/** Takes the screen's free space, and centres content that is sized to it. */
export function PhotoStage({ children }: PhotoStageProps): ReactElement {
  const [bounds, setBounds] = useState<Size | null>(null);
  return (
    <View
      testID="photo-stage"
      style={styles.stage}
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
  stage: { flex: 1, minHeight: sizes.minStageHeight },
  content: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
