import type { ReactElement } from 'react';

import { CompareScreen } from '@/features/compare';
import { ImmersiveTheme } from '@/shared/components';

export default function CompareRoute(): ReactElement {
  return (
    <ImmersiveTheme>
      <CompareScreen />
    </ImmersiveTheme>
  );
}
