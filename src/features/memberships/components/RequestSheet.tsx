import type { ReactElement } from 'react';

import type { Diary } from '@/lib/diary';
import { useDiaryMutation } from '@/lib/diary/hooks';
import { ConfirmSheet, type ConfirmSheetProps, showToast } from '@/shared/components';

export interface RequestSheetProps extends Omit<
  ConfirmSheetProps,
  'onConfirm' | 'isLoading' | 'error'
> {
  sendRequest: (diary: Diary) => Promise<void>;
  successMessage: string;
}

/** Confirms a change that needs the server, and stays open to show a failure. */
export function RequestSheet({
  sendRequest,
  successMessage,
  onClose,
  ...sheetProps
}: RequestSheetProps): ReactElement {
  const request = useDiaryMutation(async (diary) => {
    await sendRequest(diary);
    onClose();
    showToast(successMessage);
  });

  function closeSheet(): void {
    // Closing cannot stop a request, and would hide its failure.
    if (!request.isPending) {
      request.reset();
      onClose();
    }
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      canSwipeToClose={!request.isPending}
      isLoading={request.isPending}
      error={request.error}
      onConfirm={() => request.mutate()}
      onClose={closeSheet}
    />
  );
}
