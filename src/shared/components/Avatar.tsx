import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Text } from './Text';

export interface AvatarProps {
  name: string;
  imageUrl?: string | null;
  size?: number;
}

/** Decorative. The initial shows until the image has loaded, and when there is none. */
export function Avatar({ name, imageUrl, size = 24 }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors.avatarBackground },
      ]}
    >
      <Text
        variant="bodyStrong"
        color="onAvatar"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size }}
      >
        {initial.toUpperCase()}
      </Text>
      {imageUrl ? (
        <Image source={imageUrl} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
