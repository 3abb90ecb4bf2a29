import Columns2 from 'lucide-react-native/icons/columns-2';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getCropLayout } from '@/features/alignment';
import { PairComparison, type PairIds, resolveVisitPair } from '@/features/compare';
import { Screen, ScreenHeader, StateView } from '@/shared/components';
import { storyStrings } from '@/shared/constants/strings/stories';
import { spacing } from '@/shared/constants/theme';
import { useGoBack } from '@/shared/hooks/useGoBack';

import { loadNextPage } from '../components/PagingFooter';
import { type LoadedStoryProps, StoryBoundary } from '../components/StoryBoundary';
import { listStoryCovers } from '../utils/storyVisits';

const strings = storyStrings.story;

export function StoryCompareScreen(): ReactElement {
  return <StoryBoundary>{(props) => <StoryComparison {...props} />}</StoryBoundary>;
}

function StoryComparison({ story, query }: LoadedStoryProps): ReactElement {
  const goBack = useGoBack(`/s/${story.id}`);
  const [pairIds, setPairIds] = useState<PairIds>({});
  const covers = listStoryCovers(story);
  const pair = resolveVisitPair(covers, pairIds);

  // The picker offers every visit, so the remaining pages load while the first pair shows.
  useEffect(() => {
    if (!query.isFetching) {
      loadNextPage(query);
    }
  }, [query]);

  return (
    <Screen
      layout="stage"
      header={<ScreenHeader title={story.name} onLeadingPress={goBack} />}
      contentStyle={styles.content}
    >
      {pair === null ? (
        <StateView
          icon={Columns2}
          title={strings.tooFewTitle}
          message={strings.tooFewMessage}
          action={{ label: strings.openStory, onPress: goBack }}
        />
      ) : (
        <PairComparison
          covers={covers}
          pair={pair}
          layout={getCropLayout([pair.then.cover, pair.now.cover])}
          onPairChange={setPairIds}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { marginBottom: spacing.md },
});
