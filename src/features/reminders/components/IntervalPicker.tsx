import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';

import { setReminderInterval } from '@/features/trees';
import type { Tree } from '@/lib/db';
import { useDiaryMutation } from '@/lib/diary/hooks';
import { PickerRow, SettingsGroup, showErrorToast } from '@/shared/components';
import { reminderStrings } from '@/shared/constants/strings/reminders';
import { getReminderOptions } from '@/shared/utils/reminderIntervals';

export interface IntervalPickerProps {
  tree: Tree;
}

export function IntervalPicker({ tree }: IntervalPickerProps): ReactElement {
  const { mutate } = useDiaryMutation(setReminderInterval);
  return (
    <SettingsGroup>
      <PickerRow
        icon={Repeat}
        label={reminderStrings.interval}
        options={getReminderOptions(tree.reminderDays)}
        value={tree.reminderDays}
        onChange={(reminderDays) =>
          mutate({ treeId: tree.id, reminderDays }, { onError: showErrorToast })
        }
      />
    </SettingsGroup>
  );
}
