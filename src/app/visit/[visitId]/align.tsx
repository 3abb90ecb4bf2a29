import type { ReactElement } from 'react';

import { AlignScreen } from '@/features/alignment';
import { ImmersiveTheme } from '@/shared/components';

export default function AlignRoute(): ReactElement {
  return (
    <ImmersiveTheme>
      <AlignScreen />
    </ImmersiveTheme>
  );
}
