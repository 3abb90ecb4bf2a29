import { useEffect } from 'react';

import { updateDraft } from '@/features/visits';
import { useDiary } from '@/lib/diary/hooks';
import { showErrorToast } from '@/shared/components';
import { AUTOSAVE_INTERVAL_MS } from '@/shared/constants/limits';
import { throttleCalls } from '@/shared/utils/throttleCalls';

import type { TreeFormState } from './useTreeForm';

/** Copies the form into the draft while the user types, so that a crash loses nothing. */
export function useDraftAutosave(draftId: string, { getValues, subscribe }: TreeFormState): void {
  const diary = useDiary();

  useEffect(() => {
    // The last call is not cancelled on unmount. After a save or a discard it updates no row.
    const autosave = throttleCalls(
      () => updateDraft(diary, draftId, { formValues: getValues() }).catch(showErrorToast),
      AUTOSAVE_INTERVAL_MS,
    );
    return subscribe({ formState: { values: true }, callback: autosave.call });
  }, [diary, draftId, getValues, subscribe]);
}
