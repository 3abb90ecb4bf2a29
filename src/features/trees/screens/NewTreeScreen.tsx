import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { getDraft } from '@/features/visits';
import { useDiary } from '@/lib/diary/hooks';
import { QueryBoundary, Screen, ScreenHeader, StateView } from '@/shared/components';
import { treeFormStrings } from '@/shared/constants/strings/treeForm';
import { treeStrings } from '@/shared/constants/strings/trees';

import { NewTreeForm } from '../components/NewTreeForm';

const strings = treeFormStrings.add;

export function NewTreeScreen(): ReactElement {
  const { draftId = '' } = useLocalSearchParams<{ draftId?: string }>();
  const diary = useDiary();
  // Not a diary query: saving deletes the draft while the form is still on screen.
  const query = useQuery({
    queryKey: ['newTreeDraft', diary.userId, draftId],
    queryFn: () => getDraft(diary, draftId),
  });

  if (query.data) {
    return <NewTreeForm draft={query.data} onPhotosChanged={() => void query.refetch()} />;
  }
  return (
    <Screen layout="fixed" header={<ScreenHeader title={strings.title} leading="close" />}>
      <QueryBoundary query={query}>
        {() => (
          <StateView
            icon={Check}
            title={strings.missingTitle}
            message={strings.missingMessage}
            action={{
              label: treeStrings.missing.action,
              onPress: () => router.dismissTo('/trees'),
            }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
