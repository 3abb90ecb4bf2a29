import { Image } from 'expo-image';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useDiary } from '@/lib/diary/hooks';
import { Icon } from '@/shared/components';
import { durationsMs } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';

import { useFailedUris } from '../hooks/useFailedUris';
import { getPhotoUris, type PhotoReference } from '../utils/photoUris';

export interface PhotoImageProps {
  /** `null` shows the placeholder. So does a photo whose files have not been downloaded. */
  photo: PhotoReference | null;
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
  const { thumbnailUri, fullUri, isRemote } = getPhotoUris(useDiary(), photo);
  const { colors } = useTheme();
  const isReducedMotion = useReducedMotion();
  const { failedUris, addFailedUri } = useFailedUris();
  const preferredUris = variant === 'full' ? [fullUri, thumbnailUri] : [thumbnailUri, fullUri];
  const uri =
    preferredUris.find((candidate) => candidate && !failedUris.includes(candidate)) ?? null;
  const hasPreview = thumbnailUri !== null && uri !== thumbnailUri;
  const localCachePolicy = variant === 'full' ? 'none' : 'memory';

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
      {uri === null ? (
        <Icon icon={TreeDeciduous} color="ring" size={28} />
      ) : (
        <Image
          source={uri}
          placeholder={hasPreview ? thumbnailUri : undefined}
          recyclingKey={thumbnailUri ?? uri}
          contentFit={contentFit}
          placeholderContentFit={contentFit}
          cachePolicy={isRemote ? 'memory-disk' : localCachePolicy}
          transition={isAnimated && !isReducedMotion ? durationsMs.short : 0}
          loading={isAnimated ? 'lazy' : 'eager'}
          onDisplay={onLoadEnd}
          onError={isRemote ? () => addFailedUri(uri) : onLoadEnd}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
