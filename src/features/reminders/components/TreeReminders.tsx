import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactElement, useState } from 'react';

import { canEditTree } from '@/features/trees';
import type { Tree } from '@/lib/db';
import { useDiary, useDiaryQuery } from '@/lib/diary/hooks';
import { usePermission } from '@/lib/platform/hooks';
import { Banner, SettingsGroup, SettingsRow, Sheet } from '@/shared/components';
import { reminderStrings } from '@/shared/constants/strings/reminders';

import { listTreeReminders } from '../services/reminderRows';
import { summarizeReminders } from '../utils/describeReminders';
import { IntervalPicker } from './IntervalPicker';
import { ReminderSettings } from './ReminderSettings';

export interface TreeRemindersProps {
  tree: Tree;
}

/** A row with the tree's next alert, which opens its settings. Only the owner can add a reminder. */
export function TreeReminders({ tree }: TreeRemindersProps): ReactElement | null {
  const isOwner = canEditTree(useDiary().userId, tree);
  const [isOpen, setIsOpen] = useState(false);
  const { status, request, openSettings } = usePermission('notifications');
  const { data: reminders = [] } = useDiaryQuery(['reminders', tree.id], (diary) =>
    listTreeReminders(diary, tree.id),
  );
  const isMuted = reminders.every(({ enabled }) => !enabled);
  const isBlocked = (status === 'requestable' || status === 'denied') && !isMuted;

  if (reminders.length === 0 && !isOwner) {
    return null;
  }
  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon={isMuted || isBlocked ? BellOff : Bell}
          label={reminderStrings.title}
          description={isBlocked ? reminderStrings.summaryOff : summarizeReminders(reminders)}
          onPress={() => setIsOpen(true)}
        />
      </SettingsGroup>
      <Sheet isOpen={isOpen} title={reminderStrings.title} onClose={() => setIsOpen(false)}>
        {isBlocked && (
          <Banner
            tone="accent"
            icon={BellOff}
            message={reminderStrings.notificationsOff}
            action={{
              label: reminderStrings.turnOn,
              onPress: status === 'denied' ? openSettings : request,
            }}
          />
        )}
        {isOwner && <IntervalPicker tree={tree} />}
        {reminders.length > 0 && <ReminderSettings tree={tree} reminders={reminders} />}
      </Sheet>
    </>
  );
}
