import type { View } from 'react-native';

export interface ViewCapturer {
  /** Renders a mounted view at the screen's pixel density, as a JPEG without location. */
  captureJpeg(view: View): Promise<Uint8Array>;
}
