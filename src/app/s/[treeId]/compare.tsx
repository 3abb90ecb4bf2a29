import type { ReactElement } from 'react';

import { StoryCompareScreen } from '@/features/stories';
import { ImmersiveTheme } from '@/shared/components';

export default function StoryCompareRoute(): ReactElement {
  return (
    <ImmersiveTheme>
      <StoryCompareScreen />
    </ImmersiveTheme>
  );
}
