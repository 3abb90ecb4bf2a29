import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ProgressBar, Screen, Text } from '@/shared/components';
import { commonStrings } from '@/shared/constants/strings/common';
import { importStrings } from '@/shared/constants/strings/import';
import { spacing } from '@/shared/constants/theme';

import { useBackInterception } from '../hooks/useBackInterception';
import type { ImportProgress } from '../hooks/useImportFlow';
import { PhotoFan } from './PhotoFan';

const { progress: strings } = importStrings;

interface ProgressStepProps {
  progress: ImportProgress;
  onStop: () => void;
}

export function ProgressStep({
  progress: { task, sources, doneCount },
  onStop,
}: ProgressStepProps): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useBackInterception(onStop);

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <Button
          variant="secondary"
          label={task === 'saving' ? strings.stop : commonStrings.cancel}
          onPress={onStop}
        />
      }
    >
      <PhotoFan sources={sources} />
      <Text role="heading" variant="title" align="center">
        {strings[task]}
      </Text>
      <ProgressBar label={strings[task]} progress={doneCount / sources.length} />
      <Text variant="bodyStrong" align="center" style={styles.count}>
        {strings.count(doneCount, sources.length)}
      </Text>
      <Text color="textSecondary" align="center">
        {strings[`${task}Hint`]}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingHorizontal: spacing.xxl },
  count: { fontVariant: ['tabular-nums'] },
});
