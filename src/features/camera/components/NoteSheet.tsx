import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { discardDraft, updateDraft } from '@/features/visits';
import type { Draft } from '@/lib/db';
import { useDiaryMutation } from '@/lib/diary/hooks';
import {
  ActionSheet,
  Banner,
  Button,
  ButtonRow,
  ConfirmSheet,
  FormTextField,
  Sheet,
  Text,
} from '@/shared/components';
import { AUTOSAVE_INTERVAL_MS, MAX_NOTE_LENGTH } from '@/shared/constants/limits';
import { cameraStrings } from '@/shared/constants/strings/camera';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { getErrorMessage } from '@/shared/utils/errors';
import { formatInstant } from '@/shared/utils/formatDate';
import { throttleCalls } from '@/shared/utils/throttleCalls';

import { revisitFormSchema } from '../schema';
import { saveRevisit } from '../services/captureDraft';

const strings = cameraStrings.note;

export interface NoteSheetProps {
  treeId: string;
  draft: Draft;
  /** The draft is from an earlier session, so its photo cannot simply be taken again. */
  isRecovered: boolean;
  onSaved: () => void;
}

/** Finishes a draft. What is typed goes into the draft, so leaving loses nothing. */
export function NoteSheet({ treeId, draft, isRecovered, onSaved }: NoteSheetProps): ReactElement {
  const isFocused = useIsFocused();
  const goBack = useGoBack(`/tree/${treeId}`);
  const [question, setQuestion] = useState<'leave' | 'retake' | null>(null);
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
  const error = save.error ?? autosaveError ?? discard.error;

  useEffect(() => {
    const throttled = throttleCalls(() => autosave(getValues('note')), AUTOSAVE_INTERVAL_MS);
    return subscribe({ formState: { values: true }, callback: throttled.call });
  }, [autosave, getValues, subscribe]);

  function handleRetake(): void {
    if (isRecovered || getValues('note').trim() !== '') {
      setQuestion('retake');
    } else {
      discard.mutate();
    }
  }

  const draftDate = formatInstant(draft.createdAt, 'long');
  return (
    <>
      <Sheet
        isOpen={isFocused}
        title={isRecovered ? strings.recoveredTitle : strings.title}
        canSwipeToClose={false}
        isScreenDimmed={false}
        onClose={() => setQuestion('leave')}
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
        <ButtonRow>
          <Button label={strings.retake} variant="secondary" onPress={handleRetake} />
          <Button
            label={strings.save}
            isLoading={save.isPending || save.isSuccess}
            onPress={handleSubmit(({ note }) => save.mutate(note))}
          />
        </ButtonRow>
      </Sheet>
      <ActionSheet
        isOpen={question === 'leave'}
        title={strings.leaveTitle}
        actions={[
          {
            label: strings.finishLater,
            description: strings.finishLaterHint,
            icon: Clock,
            onPress: goBack,
          },
          {
            label: strings.discard,
            description: strings.discardMessage,
            icon: Trash2,
            isDestructive: true,
            onPress: () => discard.mutate(),
          },
        ]}
        onClose={() => setQuestion(null)}
      />
      <ConfirmSheet
        isOpen={question === 'retake'}
        title={strings.discardTitle}
        message={strings.discardMessage}
        confirmLabel={strings.discard}
        cancelLabel={strings.keep}
        isDestructive
        isLoading={discard.isPending}
        error={discard.error}
        onConfirm={() => discard.mutate()}
        onClose={() => setQuestion(null)}
      />
    </>
  );
}
