import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PinPicker } from '@/features/map';
import { useDiaryMutation } from '@/lib/diary/hooks';
import { showToast } from '@/shared/components';
import { treeFormStrings } from '@/shared/constants/strings/treeForm';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { getErrorMessage } from '@/shared/utils/errors';

import { OwnTreeBoundary } from '../components/OwnTreeBoundary';
import { moveTreePin } from '../services/treeMutations';

const strings = treeFormStrings.movePin;

export function MovePinScreen(): ReactElement {
  const { treeId } = useLocalSearchParams<{ treeId: string }>();
  const goBack = useGoBack(`/tree/${treeId}`);
  const move = useDiaryMutation(moveTreePin);

  function finishMove(): void {
    goBack();
    showToast(strings.done);
  }

  return (
    <OwnTreeBoundary title={strings.title}>
      {({ tree }) => (
        <PinPicker
          initialCoordinates={tree}
          title={strings.title}
          confirmLabel={strings.save}
          isSaving={move.isPending}
          errorMessage={move.error ? getErrorMessage(move.error) : undefined}
          onConfirm={(location) => move.mutate({ treeId, location }, { onSuccess: finishMove })}
          onCancel={goBack}
        />
      )}
    </OwnTreeBoundary>
  );
}
