import type { ReactElement } from 'react';

import { NewTreeCameraScreen } from '@/features/camera';
import { ImmersiveTheme } from '@/shared/components';

export default function NewTreeCameraRoute(): ReactElement {
  return (
    <ImmersiveTheme>
      <NewTreeCameraScreen />
    </ImmersiveTheme>
  );
}
