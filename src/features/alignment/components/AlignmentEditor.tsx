import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { VisitCover } from '@/features/visits';
import { useDiaryMutation } from '@/lib/diary/hooks';
import {
  Button,
  ButtonRow,
  FormExitGuard,
  Screen,
  ScreenHeader,
  showErrorToast,
  showToast,
  Slider,
  Text,
} from '@/shared/components';
import { alignmentStrings as strings } from '@/shared/constants/strings/alignment';
import { commonStrings } from '@/shared/constants/strings/common';
import { spacing } from '@/shared/constants/theme';
import { formatLocalDate } from '@/shared/utils/formatDate';
import type { Similarity } from '@/shared/utils/similarity';

import { resetAlignment, saveManualAlignment } from '../services/manualAlignment';
import { adjustTransform } from '../utils/adjustTransform';
import { getRelativeTransform } from '../utils/referenceFrames';
import { AlignmentCanvas } from './AlignmentCanvas';
import { NudgeButtons } from './NudgeButtons';

const DEFAULT_OPACITY_PERCENT = 40;

export interface AlignmentEditorProps {
  target: VisitCover;
  reference: VisitCover;
}

export function AlignmentEditor({ target, ...props }: AlignmentEditorProps): ReactElement {
  // The transform refers to the reference as it was when the editor opened.
  const [reference] = useState(props.reference);
  const [initialTransform] = useState(() => getRelativeTransform(target.cover, reference.cover));
  const transform = useSharedValue(initialTransform);
  const [isDirty, setIsDirty] = useState(false);
  const [opacityPercent, setOpacityPercent] = useState(DEFAULT_OPACITY_PERCENT);
  const save = useDiaryMutation(saveManualAlignment);
  const reset = useDiaryMutation(resetAlignment);
  const photoId = target.cover.id;
  const isManual = target.cover.alignment?.source === 'manual';
  const treeHref = `/tree/${target.visit.treeId}` as const;

  function handleNudge(change: Similarity): void {
    transform.set(adjustTransform(transform.get(), change));
    setIsDirty(true);
  }

  function handleReset(): void {
    if (isManual) {
      reset.mutate(photoId, {
        onSuccess: () => showToast(strings.resetDone),
        onError: showErrorToast,
      });
      return;
    }
    transform.set(initialTransform);
    setIsDirty(false);
  }

  function handleSave(): void {
    save.mutate(
      { photoId, reference: reference.cover, transform: transform.get() },
      { onError: showErrorToast },
    );
  }

  return (
    <Screen
      layout="stage"
      header={<ScreenHeader title={strings.title} leading="close" fallbackHref={treeHref} />}
      footer={
        <ButtonRow>
          <Button
            label={strings.reset}
            variant="secondary"
            isDisabled={!isDirty && !isManual}
            isLoading={reset.isPending}
            onPress={handleReset}
          />
          <Button label={commonStrings.save} isLoading={save.isPending} onPress={handleSave} />
        </ButtonRow>
      }
    >
      <AlignmentCanvas
        photo={target.cover}
        reference={reference.cover}
        referenceOpacity={opacityPercent / 100}
        transform={transform}
        onGestureStart={() => setIsDirty(true)}
      />
      <View style={styles.controls}>
        <Text variant="caption" color="textSecondary" align="center">
          {strings.hint(formatLocalDate(target.visit.takenAtLocal))}
        </Text>
        <Slider
          label={strings.showReference(formatLocalDate(reference.visit.takenAtLocal))}
          valueLabel={`${opacityPercent}%`}
          value={opacityPercent}
          min={0}
          max={100}
          step={5}
          onChange={setOpacityPercent}
        />
      </View>
      <NudgeButtons onNudge={handleNudge} />
      <FormExitGuard
        isDirty={isDirty}
        isSaved={save.isSuccess || reset.isSuccess}
        fallbackHref={treeHref}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
