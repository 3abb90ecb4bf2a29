import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DisplayPhoto } from '@/features/photos';
import { IconButton, ScreenHeader } from '@/shared/components';
import { visitStrings } from '@/shared/constants/strings/visits';
import { durationsMs } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';
import { formatLocalDate } from '@/shared/utils/formatDate';

import type { DisplayVisit } from '../types';
import { PhotoCaption } from './PhotoCaption';
import { PhotoGallery } from './PhotoGallery';

const FADE_IN = FadeIn.duration(durationsMs.short);
const FADE_OUT = FadeOut.duration(durationsMs.short);

export interface PhotoLightboxProps {
  treeName: string;
  photos: DisplayPhoto[];
  index: number;
  /** The visit of the photo at `index`. */
  entry: DisplayVisit;
  onIndexChange: (index: number) => void;
  onOpenMenu?: () => void;
  onClose: () => void;
}

/** Full-screen photos between a header and a caption, which a tap hides. */
export function PhotoLightbox({
  treeName,
  photos,
  index,
  entry,
  onIndexChange,
  onOpenMenu,
  onClose,
}: PhotoLightboxProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [areBarsVisible, setAreBarsVisible] = useState(true);
  const date = formatLocalDate(entry.visit.takenAtLocal, 'long');

  return (
    <View style={[styles.viewer, { backgroundColor: colors.background }]}>
      <PhotoGallery
        photos={photos}
        index={index}
        accessibilityLabel={visitStrings.viewer.photo(treeName, date)}
        onIndexChange={onIndexChange}
        onTap={() => setAreBarsVisible((isVisible) => !isVisible)}
        onDismiss={onClose}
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
              onLeadingPress={onClose}
              trailing={
                onOpenMenu && (
                  <IconButton
                    icon={Ellipsis}
                    label={visitStrings.menu.open(date)}
                    onPress={onOpenMenu}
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
            <PhotoCaption entry={entry} />
          </Animated.View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, justifyContent: 'space-between', overflow: 'hidden' },
});
