import { router, useLocalSearchParams } from 'expo-router';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import type { ReactElement } from 'react';

import { getTreeSummary } from '@/features/trees';
import { useDiaryQuery } from '@/lib/diary/hooks';
import { QueryBoundary, Screen, ScreenHeader, StateView } from '@/shared/components';
import { importStrings as strings } from '@/shared/constants/strings/import';

import { ImportSteps } from '../components/ImportSteps';

function TreeImport({ treeId }: { treeId: string }): ReactElement {
  const query = useDiaryQuery(['importTree', treeId], (diary) => getTreeSummary(diary, treeId));
  if (query.data) {
    return <ImportSteps targetTree={query.data.tree} />;
  }
  return (
    <Screen layout="fixed" header={<ScreenHeader leading="close" title={strings.title} />}>
      <QueryBoundary query={query}>
        {() => (
          <StateView
            icon={TreeDeciduous}
            title={strings.treeMissingTitle}
            action={{ label: strings.result.seeTrees, onPress: () => router.dismissTo('/trees') }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

export function ImportScreen(): ReactElement {
  const { treeId } = useLocalSearchParams<{ treeId?: string }>();
  return treeId === undefined ? <ImportSteps targetTree={null} /> : <TreeImport treeId={treeId} />;
}
