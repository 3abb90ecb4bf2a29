import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingTreeView, useTreeSummary } from '@/features/trees';
import { QueryBoundary, Screen, ScreenHeader } from '@/shared/components';
import { importStrings } from '@/shared/constants/strings/import';

import { ImportSteps } from '../components/ImportSteps';

function TreeImport({ treeId }: { treeId: string }): ReactElement {
  const query = useTreeSummary(treeId);
  if (query.data) {
    return <ImportSteps targetTree={query.data.tree} />;
  }
  return (
    <Screen layout="fixed" header={<ScreenHeader leading="close" title={importStrings.title} />}>
      <QueryBoundary query={query}>{() => <MissingTreeView />}</QueryBoundary>
    </Screen>
  );
}

export function ImportScreen(): ReactElement {
  const { treeId } = useLocalSearchParams<{ treeId?: string }>();
  return treeId === undefined ? <ImportSteps targetTree={null} /> : <TreeImport treeId={treeId} />;
}
