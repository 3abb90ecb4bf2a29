import { useLocalSearchParams } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';

import { PhotoLightbox } from '@/features/visits';
import { useDiary } from '@/lib/diary/hooks';
import { Screen, ScreenHeader, StateView } from '@/shared/components';
import { storyStrings } from '@/shared/constants/strings/stories';
import { useGoBack } from '@/shared/hooks/useGoBack';

import { loadNextPage } from '../components/PagingFooter';
import { type LoadedStoryProps, StoryBoundary } from '../components/StoryBoundary';
import { useContentMenu } from '../hooks/useContentMenu';
import { getVisitMenuContent, toDisplayVisit } from '../utils/storyVisits';

const strings = storyStrings.story;

export function StoryPhotoScreen(): ReactElement {
  return <StoryBoundary>{(props) => <StoryPhotoViewer {...props} />}</StoryBoundary>;
}

function StoryPhotoViewer({ story, query }: LoadedStoryProps): ReactElement {
  const params = useLocalSearchParams<{ photoId: string }>();
  const { userId } = useDiary();
  const goBack = useGoBack(`/s/${story.id}`);
  const menu = useContentMenu();
  const [photoId, setPhotoId] = useState(params.photoId);
  const photos = story.visits.flatMap((visit) =>
    visit.photos.map((photo) => ({ ...photo, visit })),
  );
  const index = photos.findIndex(({ id }) => id === photoId);
  const visit = photos[index]?.visit;

  function showPhoto(newIndex: number): void {
    setPhotoId(photos[newIndex]?.id ?? photoId);
    if (newIndex === photos.length - 1) {
      loadNextPage(query);
    }
  }

  if (visit === undefined) {
    return (
      <Screen layout="fixed" header={<ScreenHeader leading="close" onLeadingPress={goBack} />}>
        <StateView
          icon={ImageOff}
          title={strings.photoNotFoundTitle}
          action={{ label: strings.openStory, onPress: goBack }}
        />
      </Screen>
    );
  }
  return (
    <>
      <PhotoLightbox
        treeName={story.name}
        photos={photos}
        index={index}
        entry={toDisplayVisit(visit)}
        onIndexChange={showPhoto}
        onOpenMenu={
          visit.author.id === userId ? undefined : () => menu.openMenu(getVisitMenuContent(visit))
        }
        onClose={goBack}
      />
      {menu.sheets}
    </>
  );
}
