import { useLocalSearchParams } from 'expo-router';
import Move from 'lucide-react-native/icons/move';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDiaryQuery } from '@/lib/diary/hooks';
import { QueryBoundary, Screen, ScreenHeader, Skeleton, StateView } from '@/shared/components';
import { alignmentStrings as strings } from '@/shared/constants/strings/alignment';
import { commonStrings } from '@/shared/constants/strings/common';
import { useGoBack } from '@/shared/hooks/useGoBack';

import { AlignmentEditor } from '../components/AlignmentEditor';
import { getAlignmentPair } from '../services/manualAlignment';

export function AlignScreen(): ReactElement {
  const { visitId, reference } = useLocalSearchParams<{ visitId: string; reference?: string }>();
  const goBack = useGoBack();
  const query = useDiaryQuery(['alignmentPair', visitId, reference], (diary) =>
    getAlignmentPair(diary, visitId, reference),
  );

  if (query.data?.status === 'ready') {
    return <AlignmentEditor target={query.data.target} reference={query.data.reference} />;
  }
  return (
    <Screen layout="fixed" header={<ScreenHeader title={strings.title} leading="close" />}>
      <QueryBoundary query={query} skeleton={<Skeleton style={styles.skeleton} />}>
        {({ status }) =>
          status !== 'ready' && (
            <StateView
              icon={Move}
              {...strings.unavailable[status]}
              action={{ label: commonStrings.back, onPress: goBack }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { aspectRatio: 3 / 4 },
});
