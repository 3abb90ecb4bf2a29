import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';

import type { Tree } from '@/lib/db';
import { useDiaryMutation } from '@/lib/diary/hooks';
import { SettingsGroup, SettingsRow, showErrorToast, SwitchRow } from '@/shared/components';
import { reminderStrings } from '@/shared/constants/strings/reminders';

import { setReminderEnabled } from '../services/reminderRows';
import { shareCalendarFile } from '../services/shareCalendarFile';
import type { Reminder } from '../types';
import { describeReminder } from '../utils/describeReminders';

export interface ReminderSettingsProps {
  tree: Tree;
  reminders: Reminder[];
}

export function ReminderSettings({ tree, reminders }: ReminderSettingsProps): ReactElement {
  const setEnabled = useDiaryMutation(setReminderEnabled);
  const addToCalendar = useDiaryMutation(shareCalendarFile);
  const { memorial } = tree;
  const calendarEvent = memorial?.remembranceDay
    ? {
        treeId: tree.id,
        treeName: tree.name,
        personName: memorial.personName,
        remembranceDay: memorial.remembranceDay,
      }
    : null;

  return (
    <SettingsGroup footnote={reminderStrings.footnote}>
      {reminders.map((reminder) => (
        <SwitchRow
          key={reminder.id}
          icon={reminder.enabled ? Bell : BellOff}
          label={reminderStrings.kinds[reminder.kind]}
          description={describeReminder(reminder)}
          value={reminder.enabled}
          onChange={(enabled) =>
            setEnabled.mutate({ id: reminder.id, enabled }, { onError: showErrorToast })
          }
        />
      ))}
      {calendarEvent !== null && (
        <SettingsRow
          icon={CalendarPlus}
          label={reminderStrings.addToCalendar}
          description={reminderStrings.addToCalendarDescription}
          onPress={() => addToCalendar.mutate(calendarEvent, { onError: showErrorToast })}
        />
      )}
    </SettingsGroup>
  );
}
