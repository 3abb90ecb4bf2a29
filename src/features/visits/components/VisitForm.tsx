import { zodResolver } from '@hookform/resolvers/zod';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { PhotoImage } from '@/features/photos';
import { useDiaryMutation } from '@/lib/diary/hooks';
import {
  Banner,
  Button,
  FormExitGuard,
  FormTextField,
  Screen,
  ScreenHeader,
  SettingsGroup,
  SettingsRow,
} from '@/shared/components';
import { MAX_NOTE_LENGTH } from '@/shared/constants/limits';
import { commonStrings } from '@/shared/constants/strings/common';
import { visitStrings } from '@/shared/constants/strings/visits';
import { radii } from '@/shared/constants/theme';
import { getErrorMessage } from '@/shared/utils/errors';
import { formatLocalDate } from '@/shared/utils/formatDate';
import { getLocalDay, replaceLocalDay } from '@/shared/utils/localTime';
import { pickChangedFields } from '@/shared/utils/pickChangedFields';

import { visitFormSchema, type VisitFormValues } from '../schema';
import type { TimelineVisit } from '../services/timeline';
import { updateVisit } from '../services/visitMutations';
import { LocalTimePicker } from './LocalTimePicker';

const strings = visitStrings.edit;

export interface VisitFormProps {
  entry: TimelineVisit;
}

export function VisitForm({ entry: { visit, photos } }: VisitFormProps): ReactElement {
  const [initialValues] = useState<VisitFormValues>({
    takenAtLocal: visit.takenAtLocal,
    isDateEstimated: visit.isDateEstimated,
    note: visit.note,
  });
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(visitFormSchema),
    defaultValues: initialValues,
  });
  const [takenAtLocal, isDateEstimated] = useWatch({
    control,
    name: ['takenAtLocal', 'isDateEstimated'],
  });
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);
  const save = useDiaryMutation(updateVisit);
  const treeHref = `/tree/${visit.treeId}` as const;

  function saveChanges(values: VisitFormValues): void {
    save.mutate({ visitId: visit.id, values: pickChangedFields(initialValues, values) });
  }

  function changeDay(day: string): void {
    setValue('takenAtLocal', replaceLocalDay(takenAtLocal, day), { shouldDirty: true });
    setValue('isDateEstimated', false, { shouldDirty: true });
  }

  function changeTime(time: string): void {
    setValue('takenAtLocal', `${getLocalDay(takenAtLocal)}T${time}`, { shouldDirty: true });
  }

  return (
    <Screen
      header={<ScreenHeader title={strings.title} leading="close" fallbackHref={treeHref} />}
      footer={
        <>
          {save.error && <Banner tone="danger" message={getErrorMessage(save.error)} />}
          <Button
            label={commonStrings.save}
            isLoading={save.isPending}
            onPress={handleSubmit(saveChanges)}
          />
        </>
      }
    >
      <PhotoImage photo={photos[0] ?? null} variant="full" style={styles.photo} />
      <SettingsGroup>
        <SettingsRow
          icon={Calendar}
          label={strings.date}
          value={formatLocalDate(takenAtLocal)}
          onPress={() => setPickerMode('date')}
        />
        <SettingsRow
          icon={Clock}
          label={strings.time}
          value={formatLocalDate(takenAtLocal, 'time')}
          onPress={() => setPickerMode('time')}
        />
      </SettingsGroup>
      {isDateEstimated && <Banner tone="accent" message={strings.estimatedHint} />}
      <FormTextField
        control={control}
        name="note"
        label={strings.note}
        placeholder={strings.notePlaceholder}
        maxCodePoints={MAX_NOTE_LENGTH}
        multiline
      />
      {pickerMode !== null && (
        <LocalTimePicker
          mode={pickerMode}
          title={strings[pickerMode]}
          value={takenAtLocal}
          onChange={pickerMode === 'date' ? changeDay : changeTime}
          onClose={() => setPickerMode(null)}
        />
      )}
      <FormExitGuard isDirty={formState.isDirty} isSaved={save.isSuccess} fallbackHref={treeHref} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1.3, borderRadius: radii.card },
});
