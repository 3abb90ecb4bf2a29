import type { ReactElement } from 'react';

import { useAlignmentMenuActions } from '@/features/alignment';
import { COMPARE_ACTIONS } from '@/features/compare';
import { getExportMenuAction } from '@/features/export';
import { HandOverOffer, inviteAction, TreeKeepers } from '@/features/memberships';
import { TreeReminders } from '@/features/reminders';
import { getPrivacyMenuAction, shareAction } from '@/features/stories';
import { UploadStatus, useSyncRefresh } from '@/features/sync';
import { timelapseAction } from '@/features/timelapse';
import { type TreeAction, TreeScreen } from '@/features/trees';

const ACTIONS: TreeAction[] = [...COMPARE_ACTIONS, timelapseAction, shareAction, inviteAction];

export default function TreeRoute(): ReactElement {
  const getVisitMenuActions = useAlignmentMenuActions();
  const refresh = useSyncRefresh();
  return (
    <TreeScreen
      actions={ACTIONS}
      getMenuActions={({ tree }) => [getPrivacyMenuAction(tree.id), getExportMenuAction(tree.id)]}
      getVisitMenuActions={getVisitMenuActions}
      renderVisitStatus={({ photos }) => <UploadStatus photos={photos} />}
      onRefresh={refresh}
      renderSection={({ tree }) => (
        <>
          <TreeKeepers tree={tree} />
          <TreeReminders tree={tree} />
        </>
      )}
      renderDeleteContent={({ tree }, closeSheet) => (
        <HandOverOffer treeId={tree.id} onAccept={closeSheet} />
      )}
    />
  );
}
