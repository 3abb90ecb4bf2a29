import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { MarkerAppearance } from '../utils/markers';
import { MARKER_BOX_SIZE, MarkerView } from './MarkerView';

export interface MarkerIconCaptureProps {
  appearance: MarkerAppearance;
  onCapture: (iconUri: string) => void;
  onError: (error: unknown) => void;
}

/** Draws a marker and captures it as a PNG. The parent must cover it with another view. */
export function MarkerIconCapture({
  appearance,
  onCapture,
  onError,
}: MarkerIconCaptureProps): ReactElement {
  const viewRef = useRef<View>(null);
  const hasPhoto = appearance.kind === 'photo' && appearance.thumbnailPath !== null;

  function captureIcon(): void {
    // iOS would draw a PNG file at one pixel a point, but decodes a data URI at the screen's scale.
    captureRef(viewRef, { format: 'png', result: 'data-uri' }).then(onCapture, onError);
  }

  return (
    <View
      ref={viewRef}
      testID="marker-icon"
      aria-hidden
      collapsable={false}
      onLayout={hasPhoto ? undefined : captureIcon}
      style={styles.box}
    >
      <MarkerView appearance={appearance} onPhotoLoadEnd={captureIcon} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
