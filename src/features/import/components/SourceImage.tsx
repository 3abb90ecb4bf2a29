import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/shared/components';
import { useTheme } from '@/shared/hooks/useTheme';

interface SourceImageProps {
  uri: string | undefined;
  style: StyleProp<ViewStyle>;
  /** Drawn over the image. */
  children?: ReactNode;
}

/** A square preview of a photo that is not in the diary yet. An icon shows if it cannot load. */
export function SourceImage({ uri, style, children }: SourceImageProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceMuted }, style]}>
      <Icon icon={ImageIcon} color="ring" />
      <Image
        source={uri}
        recyclingKey={uri}
        cachePolicy="memory"
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
