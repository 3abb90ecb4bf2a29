import type { ReactElement } from 'react';

import { PhotoViewerScreen } from '@/features/visits';
import { ImmersiveTheme } from '@/shared/components';

export default function PhotoViewerRoute(): ReactElement {
  return (
    <ImmersiveTheme>
      <PhotoViewerScreen />
    </ImmersiveTheme>
  );
}
