import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { discardDraft, updateDraft } from '@/features/visits';
import type { Draft } from '@/lib/db';
import { useDiaryMutation } from '@/lib/diary/hooks';
import { Banner, Button, ConfirmSheet, FormTextField, Sheet, Text } from '@/shared/components';
import { MAX_NOTE_LENGTH } from '@/shared/constants/limits';
import { cameraStrings } from '@/shared/constants/strings/camera';
import { getErrorMessage } from '@/shared/utils/errors';
import { formatLocalDate } from '@/shared/utils/formatDate';
import { getDeviceCaptureTime } from '@/shared/utils/localTime';
import { throttleCalls } from '@/shared/utils/throttleCalls';

import { revisitFormSchema } from '../schema';
import { saveRevisit } from '../services/captureDraft';

const AUTOSAVE_INTERVAL_MS = 500;

const strings = cameraStrings.note;

export interface NoteSheetProps {
  treeId: string;
  draft: Draft;
  /** The draft is from an earlier session, so its photo cannot simply be taken again. */
  isRecovered: boolean;
  onSaved: () => void;
}

/** Finishes a draft. It is open until the draft is saved or discarded. */
export function NoteSheet({ treeId, draft, isRecovered, onSaved }: NoteSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const { control, getValues, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(revisitFormSchema),
    defaultValues: { note: draft.note },
  });
  const discard = useDiaryMutation((diary) => discardDraft(diary, draft.id));
  const save = useDiaryMutation(async (diary, note: string) => {
    await saveRevisit(diary, { draftId: draft.id, treeId, note });
    onSaved();
  });
  const { mutate: autosave, error: autosaveError } = useDiaryMutation((diary, note: string) =>
    updateDraft(diary, draft.id, { note }),
  );
  const error = save.error ?? autosaveError ?? (isConfirming ? null : discard.error);

  useEffect(() => {
    const throttled = throttleCalls(() => autosave(getValues('note')), AUTOSAVE_INTERVAL_MS);
    return subscribe({ formState: { values: true }, callback: throttled.call });
  }, [autosave, getValues, subscribe]);

  function handleRetake(): void {
    if (isRecovered || getValues('note').trim() !== '') {
      setIsConfirming(true);
    } else {
      discard.mutate();
    }
  }

  const draftDate = formatLocalDate(
    getDeviceCaptureTime(new Date(draft.createdAt)).takenAtLocal,
    'long',
  );
  return (
    <>
      <Sheet
        isOpen
        title={isRecovered ? strings.recoveredTitle : strings.title}
        canSwipeToClose={false}
        onClose={() => setIsConfirming(true)}
      >
        {isRecovered && <Text color="textSecondary">{strings.recoveredMessage(draftDate)}</Text>}
        <FormTextField
          control={control}
          name="note"
          label={strings.label}
          placeholder={strings.placeholder}
          maxCodePoints={MAX_NOTE_LENGTH}
          multiline
        />
        {error !== null && <Banner tone="danger" message={getErrorMessage(error)} />}
        <Button
          label={strings.save}
          isLoading={save.isPending || save.isSuccess}
          onPress={handleSubmit(({ note }) => save.mutate(note))}
        />
        <Button label={strings.retake} variant="secondary" onPress={handleRetake} />
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirming}
        title={strings.discardTitle}
        message={strings.discardMessage}
        confirmLabel={strings.discard}
        cancelLabel={strings.keep}
        isDestructive
        isLoading={discard.isPending}
        error={discard.error}
        onConfirm={() => discard.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
