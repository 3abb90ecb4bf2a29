import { Image } from 'expo-image';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Photo } from '@/lib/db';
import { useDiary } from '@/lib/diary/hooks';
import { Icon } from '@/shared/components';
import { durationsMs } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';

export interface PhotoImageProps {
  /** `null` shows the placeholder. So does a photo whose files have not been downloaded. */
  photo: Pick<Photo, 'localPath' | 'thumbnailPath'> | null;
  /** `full` shows the thumbnail until the full photo has loaded, or while it is not downloaded. */
  variant?: 'thumbnail' | 'full';
  contentFit?: 'cover' | 'contain';
  /** Sets the size and the corner radius. */
  style?: StyleProp<ViewStyle>;
  /** Without a label, screen readers skip the image. */
  accessibilityLabel?: string;
  /** Turn it off in a view that is captured as an image. The photo then loads off screen too. */
  isAnimated?: boolean;
  /** Called when the image has been drawn, or has failed to load. */
  onLoadEnd?: () => void;
}

export function PhotoImage({
  photo,
  variant = 'thumbnail',
  contentFit = 'cover',
  style,
  accessibilityLabel,
  isAnimated = true,
  onLoadEnd,
}: PhotoImageProps): ReactElement {
  const { files } = useDiary();
  const { colors } = useTheme();
  const isReducedMotion = useReducedMotion();
  const thumbnailPath = photo?.thumbnailPath ?? null;
  const fullPath = photo?.localPath ?? null;
  const path = variant === 'full' ? (fullPath ?? thumbnailPath) : (thumbnailPath ?? fullPath);
  const hasPreview = thumbnailPath !== null && path !== thumbnailPath;

  return (
    <View
      style={[
        styles.frame,
        contentFit === 'cover' && { backgroundColor: colors.surfaceMuted },
        style,
      ]}
      accessible={accessibilityLabel !== undefined}
      role={accessibilityLabel === undefined ? undefined : 'img'}
      aria-label={accessibilityLabel}
    >
      {path === null ? (
        <Icon icon={TreeDeciduous} color="ring" size={28} />
      ) : (
        <Image
          source={files.getUri(path)}
          placeholder={hasPreview ? files.getUri(thumbnailPath) : undefined}
          recyclingKey={thumbnailPath ?? path}
          contentFit={contentFit}
          placeholderContentFit={contentFit}
          cachePolicy={variant === 'full' ? 'none' : 'memory'}
          transition={isAnimated && !isReducedMotion ? durationsMs.short : 0}
          loading={isAnimated ? 'lazy' : 'eager'}
          onDisplay={onLoadEnd}
          onError={onLoadEnd}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
