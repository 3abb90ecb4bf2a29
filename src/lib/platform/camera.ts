import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface CameraHandle {
  /** Returns the URI of a temporary JPEG of the whole 3:4 sensor frame. */
  takePhoto(): Promise<string>;
}

/** The preview fills `style`, so a 3:4 box shows exactly the area that is saved. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  style: StyleProp<ViewStyle>;
  onReady: () => void;
  onError: (error: Error) => void;
}
