import { useVideoPlayer, VideoView } from 'expo-video';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useDiaryMutation } from '@/lib/diary/hooks';
import { Button, Screen, showErrorToast, Text } from '@/shared/components';
import { timelapseStrings as strings } from '@/shared/constants/strings/timelapse';
import { radii, spacing } from '@/shared/constants/theme';

import { usePreviewSize } from '../hooks/usePreviewSize';
import type { Timelapse } from '../services/createTimelapse';

const HEIGHT_SHARE = 0.56;

export interface TimelapseResultViewProps {
  header: ReactElement;
  video: Timelapse;
  treeName: string;
  onEdit: () => void;
}

export function TimelapseResultView({
  header,
  video,
  treeName,
  onEdit,
}: TimelapseResultViewProps): ReactElement {
  const size = usePreviewSize(video.size.width / video.size.height, HEIGHT_SHARE);
  const isReducedMotion = useReducedMotion();
  const share = useDiaryMutation(({ platform }) =>
    platform.shareSheet.shareFile(video.uri, 'video/mp4'),
  );
  const player = useVideoPlayer(video.uri, (newPlayer) => {
    newPlayer.loop = true;
    // A muted player leaves the user's music playing.
    newPlayer.muted = true;
  });

  useEffect(() => {
    if (!isReducedMotion) {
      player.play();
    }
  }, [isReducedMotion, player]);

  return (
    <Screen
      header={header}
      contentStyle={styles.content}
      footer={
        <>
          <Button
            label={strings.shareVideo}
            icon={Share}
            isLoading={share.isPending}
            onPress={() => share.mutate(undefined, { onError: showErrorToast })}
          />
          <Button label={strings.editAgain} variant="ghost" onPress={onEdit} />
        </>
      }
    >
      <View style={styles.frame}>
        {/* Android's default surface ignores rounded corners. */}
        <VideoView
          player={player}
          accessibilityLabel={strings.video}
          surfaceType="textureView"
          style={size}
        />
      </View>
      <View style={styles.caption}>
        <Text variant="title" align="center" numberOfLines={2}>
          {treeName}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {strings.noLocation}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  frame: { alignSelf: 'center', borderRadius: radii.card, overflow: 'hidden' },
  caption: { gap: spacing.xs },
});
