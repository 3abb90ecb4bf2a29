import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  Button,
  type ButtonProps,
  DisplayTitle,
  RingsMark,
  Screen,
  ScreenHeader,
  Text,
} from '@/shared/components';
import { importStrings } from '@/shared/constants/strings/import';
import { spacing } from '@/shared/constants/theme';
import { getErrorMessage } from '@/shared/utils/errors';

import type { ImportOutcome } from '../hooks/useImportFlow';
import { FailureList } from './FailureList';

const { result: strings } = importStrings;

interface ResultStepProps {
  outcome: ImportOutcome;
  targetTreeId: string | undefined;
  onChooseMore: () => void;
}

function getNextAction(
  { draftId, treeIds }: ImportOutcome,
  targetTreeId: string | undefined,
): ButtonProps | null {
  if (draftId !== null) {
    return {
      label: strings.nameTree,
      onPress: () => router.replace(`/add/details?draftId=${draftId}`),
    };
  }
  if (treeIds.length === 0) {
    return null;
  }
  return targetTreeId === undefined
    ? { label: strings.seeTrees, onPress: () => router.dismissTo('/trees') }
    : { label: strings.seeTree, onPress: () => router.dismissTo(`/tree/${targetTreeId}`) };
}

export function ResultStep({ outcome, targetTreeId, onChooseMore }: ResultStepProps): ReactElement {
  const { addedCount, treeIds, duplicateCount, remainingCount, failures, error, draftId } = outcome;
  const nextAction = getNextAction(outcome, targetTreeId);
  const sentences = [
    treeIds.length > 1 && strings.trees(treeIds.length),
    duplicateCount > 0 && strings.duplicates(duplicateCount),
    remainingCount > 0 && strings.remaining(remainingCount),
  ];

  return (
    <Screen
      header={<ScreenHeader leading="close" title={importStrings.title} />}
      contentStyle={styles.content}
      footer={
        <>
          {nextAction && <Button {...nextAction} />}
          {draftId === null && (
            <Button
              label={strings.chooseMore}
              variant={nextAction ? 'secondary' : 'primary'}
              onPress={onChooseMore}
            />
          )}
        </>
      }
    >
      <View style={styles.summary}>
        <RingsMark icon={addedCount > 0 ? Check : Images} />
        <DisplayTitle accessibilityLiveRegion="polite" align="center">
          {draftId === null ? strings.title(addedCount) : strings.readyTitle(addedCount)}
        </DisplayTitle>
        <Text color="textSecondary" align="center">
          {sentences.filter(Boolean).join(' ')}
        </Text>
      </View>
      {error !== null && <Banner tone="danger" message={getErrorMessage(error)} />}
      {failures.length > 0 && (
        <FailureList failures={failures} title={importStrings.failures.title(failures.length)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  summary: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
});
