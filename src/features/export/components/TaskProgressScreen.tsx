import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ProgressBar, Screen, Text } from '@/shared/components';
import { commonStrings } from '@/shared/constants/strings/common';
import { exportStrings as strings } from '@/shared/constants/strings/export';

import type { ExportSummary } from '../services/exportedRecords';
import type { TaskProgress } from '../types';
import { ExportHero } from './ExportHero';

interface TaskProgressScreenProps {
  photos?: ExportSummary['latestPhotos'];
  progress: TaskProgress | null;
  onCancel: () => void;
}

export function TaskProgressScreen({
  photos = [],
  progress,
  onCancel,
}: TaskProgressScreenProps): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const title = strings.steps[progress?.step ?? 'preparing'];

  return (
    <Screen
      contentStyle={styles.content}
      footer={<Button variant="secondary" label={commonStrings.cancel} onPress={onCancel} />}
    >
      <ExportHero
        photos={photos}
        title={title}
        subtitle={
          progress
            ? strings.progressCount(progress.doneCount, progress.totalCount)
            : strings.oneMoment
        }
      />
      <ProgressBar
        label={title}
        progress={progress ? progress.doneCount / progress.totalCount : 0}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {strings.keepOpen}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
