import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useDiaryMutation } from '@/lib/diary/hooks';
import {
  Banner,
  Button,
  FormTextField,
  SettingsGroup,
  Sheet,
  type SheetProps,
  showToast,
  Text,
} from '@/shared/components';
import { storyStrings } from '@/shared/constants/strings/stories';
import { getErrorMessage } from '@/shared/utils/errors';

import { MAX_REPORT_NOTE_LENGTH, REPORT_REASONS, reportFormSchema } from '../schema';
import { sendReport } from '../services/moderation';
import type { ReportTarget } from '../types';
import { RadioRow } from './RadioRow';

const strings = storyStrings.moderation;

export interface ReportSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  target: ReportTarget;
}

/** The form's state outlives the sheet, so closing it by accident loses no text. */
export function ReportSheet({ target, isOpen, onClose }: ReportSheetProps): ReactElement {
  const report = useDiaryMutation(sendReport);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { note: '' },
  });
  const { field: reason, fieldState } = useController({ control, name: 'reason' });

  function confirmReport(): void {
    onClose();
    reset();
    showToast(strings.sent);
  }

  const submit = handleSubmit((values) =>
    report.mutate({ ...target, ...values }, { onSuccess: confirmReport }),
  );

  return (
    <Sheet title={strings.report[target.targetType]} isOpen={isOpen} onClose={onClose}>
      <SettingsGroup title={strings.reason}>
        {REPORT_REASONS.map((value) => (
          <RadioRow
            key={value}
            label={strings.reasons[value]}
            isSelected={reason.value === value}
            onSelect={() => reason.onChange(value)}
          />
        ))}
      </SettingsGroup>
      {fieldState.error && (
        <Text role="alert" variant="caption" color="danger">
          {fieldState.error.message}
        </Text>
      )}
      <FormTextField
        control={control}
        name="note"
        label={strings.note}
        hint={strings.noteHint}
        maxCodePoints={MAX_REPORT_NOTE_LENGTH}
        multiline
      />
      {report.error && <Banner tone="danger" message={getErrorMessage(report.error)} />}
      <Button label={strings.send} isLoading={report.isPending} onPress={submit} />
    </Sheet>
  );
}
