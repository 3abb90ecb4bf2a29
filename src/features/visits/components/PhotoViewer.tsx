import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, ScreenHeader } from '@/shared/components';
import { visitStrings } from '@/shared/constants/strings/visits';
import { durationsMs } from '@/shared/constants/theme';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { useTheme } from '@/shared/hooks/useTheme';
import { formatLocalDate } from '@/shared/utils/formatDate';

import { type GetVisitMenuActions, useVisitMenu } from '../hooks/useVisitMenu';
import type { VisitDetails } from '../services/timeline';
import type { TreePhoto } from '../services/treePhotos';
import { PhotoCaption } from './PhotoCaption';
import { PhotoGallery } from './PhotoGallery';

const FADE_IN = FadeIn.duration(durationsMs.short);
const FADE_OUT = FadeOut.duration(durationsMs.short);

export interface PhotoViewerProps {
  /** The visit of `photo`. */
  details: VisitDetails;
  photos: TreePhoto[];
  photo: TreePhoto;
  onPhotoChange: (photo: TreePhoto) => void;
  getExtraActions: GetVisitMenuActions | undefined;
}

export function PhotoViewer({
  details,
  photos,
  photo,
  onPhotoChange,
  getExtraActions,
}: PhotoViewerProps): ReactElement {
  const { tree, visit } = details;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack(`/tree/${tree.id}`);
  const [areBarsVisible, setAreBarsVisible] = useState(true);
  const menu = useVisitMenu({ tree, getExtraActions, onVisitDeleted: goBack });
  const openMenu = menu.getOpenHandler({ entry: details, photoId: photo.id });
  const index = photos.indexOf(photo);
  const date = formatLocalDate(visit.takenAtLocal, 'long');

  return (
    <View style={[styles.viewer, { backgroundColor: colors.background }]}>
      <PhotoGallery
        photos={photos}
        index={index}
        accessibilityLabel={visitStrings.viewer.photo(tree.name, date)}
        onIndexChange={(newIndex) => onPhotoChange(photos[newIndex] ?? photo)}
        onTap={() => setAreBarsVisible((isVisible) => !isVisible)}
        onDismiss={goBack}
      />
      {areBarsVisible && (
        <>
          <Animated.View
            entering={FADE_IN}
            exiting={FADE_OUT}
            style={{ backgroundColor: colors.scrim, paddingTop: insets.top }}
          >
            <ScreenHeader
              title={visitStrings.viewer.position(index + 1, photos.length)}
              leading="close"
              onLeadingPress={goBack}
              trailing={
                openMenu && (
                  <IconButton
                    icon={Ellipsis}
                    label={visitStrings.menu.open(date)}
                    onPress={openMenu}
                  />
                )
              }
            />
          </Animated.View>
          <Animated.View
            entering={FADE_IN}
            exiting={FADE_OUT}
            style={{ backgroundColor: colors.scrim, paddingBottom: insets.bottom }}
          >
            <PhotoCaption entry={details} />
          </Animated.View>
        </>
      )}
      {menu.sheets}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, justifyContent: 'space-between', overflow: 'hidden' },
});
