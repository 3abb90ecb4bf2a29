import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type DisplayPhoto, PhotoImage } from '@/features/photos';

import { type CropLayout, getPlacement } from '../utils/cropLayout';
import { normalizeSize } from '../utils/referenceFrames';

export interface AlignedPhotoProps extends Pick<
  ComponentProps<typeof PhotoImage>,
  'variant' | 'isAnimated' | 'onLoadEnd'
> {
  photo: DisplayPhoto;
  /** The result of `getCropLayout` for a set that includes `photo`. */
  layout: CropLayout;
  /** The height follows from the layout's aspect ratio. */
  width: number;
  accessibilityLabel?: string;
}

export function AlignedPhoto({
  photo,
  layout,
  width,
  accessibilityLabel,
  variant = 'full',
  ...imageProps
}: AlignedPhotoProps): ReactElement {
  const height = width / layout.aspectRatio;
  const shortEdge = Math.min(width, height);
  const { scale, rotationDeg, translateX, translateY } = getPlacement(layout, photo.id).transform;
  // The scale goes into the size, so that the image is decoded at the size that it is shown at.
  const imageWidth = normalizeSize(photo).width * shortEdge * scale;
  const imageHeight = normalizeSize(photo).height * shortEdge * scale;

  return (
    <View
      style={[styles.crop, { width, height }]}
      accessible={accessibilityLabel !== undefined}
      role={accessibilityLabel === undefined ? undefined : 'img'}
      aria-label={accessibilityLabel}
    >
      <PhotoImage
        {...imageProps}
        photo={photo}
        variant={variant}
        style={{
          position: 'absolute',
          width: imageWidth,
          height: imageHeight,
          left: (width - imageWidth) / 2 + translateX * shortEdge,
          top: (height - imageHeight) / 2 + translateY * shortEdge,
          transform: [{ rotate: `${rotationDeg}deg` }],
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  crop: { overflow: 'hidden' },
});
