import { type ReactElement, useRef } from 'react';
import { type AccessibilityActionEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type VerticalPullOptions,
} from 'react-native-zoom-toolkit';

import { type DisplayPhoto, PhotoImage } from '@/features/photos';
import { visitStrings } from '@/shared/constants/strings/visits';
import { spacing } from '@/shared/constants/theme';

/** The photo on screen and one on either side. Each is decoded at full size. */
const MOUNTED_PHOTO_COUNT = 3;
const DISMISS_PULL_DISTANCE = 120;

export interface PhotoGalleryProps {
  photos: DisplayPhoto[];
  index: number;
  accessibilityLabel: string;
  onIndexChange: (index: number) => void;
  onTap: () => void;
  onDismiss: () => void;
}

/** Swipe between photos, pinch or double-tap to zoom, and pull down to leave. */
export function PhotoGallery({
  photos,
  index,
  accessibilityLabel,
  onIndexChange,
  onTap,
  onDismiss,
}: PhotoGalleryProps): ReactElement {
  const windowSize = useWindowDimensions();
  const galleryRef = useRef<GalleryRefType>(null);

  function handleVerticalPull({ translateY, released }: VerticalPullOptions): void {
    'worklet';
    if (released && translateY > DISMISS_PULL_DISTANCE) {
      scheduleOnRN(onDismiss);
    }
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    galleryRef.current?.setIndex(index + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={accessibilityLabel}
      aria-valuemin={1}
      aria-valuemax={photos.length}
      aria-valuenow={index + 1}
      aria-valuetext={visitStrings.viewer.position(index + 1, photos.length)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={handleAccessibilityAction}
      style={StyleSheet.absoluteFill}
    >
      <Gallery
        // Gallery tracks a position, not a photo, so it restarts when the order changes.
        key={photos.map((photo) => photo.id).join()}
        ref={galleryRef}
        data={photos}
        initialIndex={index}
        keyExtractor={(photo) => photo.id}
        renderItem={(photo) => (
          <PhotoImage
            photo={photo}
            variant="full"
            style={fitContainer(photo.width / photo.height, windowSize)}
          />
        )}
        windowSize={MOUNTED_PHOTO_COUNT}
        gap={spacing.lg}
        tapOnEdgeToItem={false}
        onIndexChange={onIndexChange}
        onTap={() => onTap()}
        onVerticalPull={handleVerticalPull}
      />
    </View>
  );
}
