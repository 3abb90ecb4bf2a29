import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlignedPhoto, type CropLayout } from '@/features/alignment';
import type { VisitCover } from '@/features/visits';
import { Button, ProgressBar, Screen, Text } from '@/shared/components';
import { commonStrings } from '@/shared/constants/strings/common';
import { timelapseStrings as strings } from '@/shared/constants/strings/timelapse';
import { radii, spacing } from '@/shared/constants/theme';

import { usePreviewSize } from '../hooks/usePreviewSize';
import type { TimelapseProgress } from '../services/createTimelapse';

const HEIGHT_SHARE = 0.45;

export interface TimelapseProgressViewProps {
  header: ReactElement;
  cover: VisitCover | undefined;
  layout: CropLayout;
  progress: TimelapseProgress;
  onCancel: () => void;
}

export function TimelapseProgressView({
  header,
  cover,
  layout,
  progress: { stage, doneCount, totalCount },
  onCancel,
}: TimelapseProgressViewProps): ReactElement {
  // The system suspends the encoder when the screen locks.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { width } = usePreviewSize(layout.aspectRatio, HEIGHT_SHARE);

  return (
    <Screen
      header={header}
      footer={<Button label={commonStrings.cancel} variant="secondary" onPress={onCancel} />}
      contentStyle={styles.content}
    >
      {cover && (
        <View style={styles.photo}>
          <AlignedPhoto photo={cover.cover} layout={layout} width={width} variant="thumbnail" />
        </View>
      )}
      <View style={styles.status}>
        <Text variant="title" align="center">
          {strings[stage](doneCount, totalCount)}
        </Text>
        <ProgressBar label={strings.progressLabel} progress={doneCount / totalCount} />
        <Text variant="caption" color="textSecondary" align="center">
          {strings.keepOpen}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl },
  photo: { alignSelf: 'center', borderRadius: radii.card, overflow: 'hidden' },
  status: { gap: spacing.md },
});
