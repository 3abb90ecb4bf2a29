import type { ReactElement } from 'react';

import { useAlignmentMenuActions } from '@/features/alignment';
import { OriginalDownload } from '@/features/sync';
import { PhotoViewerScreen } from '@/features/visits';
import { ImmersiveTheme } from '@/shared/components';

export default function PhotoViewerRoute(): ReactElement {
  const getVisitMenuActions = useAlignmentMenuActions();
  return (
    <ImmersiveTheme>
      <PhotoViewerScreen getVisitMenuActions={getVisitMenuActions} PhotoTask={OriginalDownload} />
    </ImmersiveTheme>
  );
}
