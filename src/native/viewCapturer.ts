import { toByteArray } from 'base64-js';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapturer } from '@/lib/platform';

const JPEG_QUALITY = 0.92;

export const viewCapturer: ViewCapturer = {
  async captureJpeg(view) {
    const options = { format: 'jpg', quality: JPEG_QUALITY, result: 'base64' } as const;
    return toByteArray(await captureRef(view, options));
  },
};
