import type { ReactElement } from 'react';

import { StoryPhotoScreen } from '@/features/stories';
import { ImmersiveTheme } from '@/shared/components';

export default function StoryPhotoRoute(): ReactElement {
  return (
    <ImmersiveTheme>
      <StoryPhotoScreen />
    </ImmersiveTheme>
  );
}
