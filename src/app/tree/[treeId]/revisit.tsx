import type { ReactElement } from 'react';

import { RevisitScreen } from '@/features/camera';
import { ImmersiveTheme } from '@/shared/components';

export default function RevisitRoute(): ReactElement {
  return (
    <ImmersiveTheme>
      <RevisitScreen />
    </ImmersiveTheme>
  );
}
