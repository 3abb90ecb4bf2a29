import Bell from 'lucide-react-native/icons/bell';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { PickerRow, SettingsGroup, SwitchRow } from '@/shared/components';
import { treeFormStrings } from '@/shared/constants/strings/treeForm';
import { getReminderOptions } from '@/shared/utils/reminderIntervals';

import type { TreeFieldProps } from '../hooks/useTreeForm';
import { MemorialFields } from './MemorialFields';
import { NotificationNotice } from './NotificationNotice';

/** The two settings that lead to notifications: the visit interval and the memorial. */
export function ReminderFields({ form }: TreeFieldProps): ReactElement {
  const reminderDays = useController({ control: form.control, name: 'reminderDays' }).field;
  const isMemorial = useController({ control: form.control, name: 'isMemorial' }).field;
  return (
    <>
      <SettingsGroup>
        <PickerRow
          icon={Bell}
          label={treeFormStrings.reminder.label}
          options={getReminderOptions(reminderDays.value)}
          value={reminderDays.value}
          onChange={reminderDays.onChange}
        />
        <SwitchRow
          icon={Heart}
          label={treeFormStrings.memorial.toggle}
          description={treeFormStrings.memorial.toggleHint}
          value={isMemorial.value}
          onChange={isMemorial.onChange}
        />
      </SettingsGroup>
      {isMemorial.value && <MemorialFields form={form} />}
      {(reminderDays.value !== null || isMemorial.value) && <NotificationNotice />}
    </>
  );
}
