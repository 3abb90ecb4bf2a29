import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '@/lib/platform/hooks';
import {
  Banner,
  QueryBoundary,
  showErrorToast,
  showToast,
  Skeleton,
  StateView,
} from '@/shared/components';
import { MAX_IMPORT_PHOTOS } from '@/shared/constants/limits';
import { importStrings } from '@/shared/constants/strings/import';
import { radii, spacing } from '@/shared/constants/theme';

import { useLibraryPhotos } from '../hooks/useLibraryPhotos';
import type { ImportSource } from '../types';
import { type Selection, togglePhotos } from '../utils/togglePhotos';
import { PhotoGrid } from './PhotoGrid';

const { library: strings } = importStrings;
const SKELETON_TILE_COUNT = 12;

interface LibraryBrowserProps {
  isLimited: boolean;
  selection: Selection;
  onSelectionChange: (selection: Selection) => void;
  onOpenSystemPicker: () => void;
}

function GridSkeleton(): ReactElement {
  return (
    <View style={styles.skeleton}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <Skeleton key={index} style={styles.skeletonTile} />
      ))}
    </View>
  );
}

export function LibraryBrowser({
  isLimited,
  selection,
  onSelectionChange,
  onOpenSystemPicker,
}: LibraryBrowserProps): ReactElement {
  const { photoLibrary } = usePlatform();
  const query = useLibraryPhotos(isLimited);

  function handleToggle(photos: ImportSource[]): void {
    const nextSelection = togglePhotos(selection, photos);
    if (nextSelection.size > MAX_IMPORT_PHOTOS) {
      showToast(strings.tooMany);
    } else {
      onSelectionChange(nextSelection);
    }
  }

  function changeLimitedSelection(): void {
    photoLibrary.changeLimitedSelection().then(() => query.refetch(), showErrorToast);
  }

  return (
    <>
      {isLimited && (
        <Banner
          message={strings.limited}
          action={{ label: strings.changeSelection, onPress: changeLimitedSelection }}
          style={styles.banner}
        />
      )}
      <QueryBoundary query={query} skeleton={<GridSkeleton />}>
        {(photos) =>
          photos.length === 0 ? (
            <StateView
              icon={Images}
              title={strings.emptyTitle}
              message={strings.emptyMessage}
              action={{ label: strings.useSystemPicker, onPress: onOpenSystemPicker }}
            />
          ) : (
            <PhotoGrid
              photos={photos}
              isComplete={!query.hasNextPage}
              selection={selection}
              onToggle={handleToggle}
            />
          )
        }
      </QueryBoundary>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
  skeleton: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.screen,
  },
  skeletonTile: { flexGrow: 1, width: '30%', aspectRatio: 1, borderRadius: radii.small },
});
