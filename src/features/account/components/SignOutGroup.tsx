import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useState } from 'react';

import { type BackupSummary, useBackupStatus } from '@/features/sync';
import { useDiaryMutation } from '@/lib/diary/hooks';
import { ConfirmSheet, SettingsGroup, SettingsRow } from '@/shared/components';
import { accountStrings } from '@/shared/constants/strings/account';

import { signOut } from '../services/signOut';

const strings = accountStrings.leave;

function describeUnsyncedItems(summary: BackupSummary): string {
  const photoCount = summary.localOnlyPhotoCount + summary.unsavedPhotoCount;
  return photoCount + summary.pendingChangeCount === 0
    ? strings.allBackedUp
    : strings.notBackedUp(photoCount, summary.pendingChangeCount);
}

export function SignOutGroup(): ReactElement {
  const [action, setAction] = useState<'signOut' | 'remove'>('signOut');
  const [isConfirming, setIsConfirming] = useState(false);
  const status = useBackupStatus();
  const mutation = useDiaryMutation(signOut);

  function askToConfirm(nextAction: typeof action): void {
    setAction(nextAction);
    setIsConfirming(true);
  }

  return (
    <>
      <SettingsGroup title={strings.title}>
        <SettingsRow
          icon={LogOut}
          label={strings.signOut.label}
          onPress={() => askToConfirm('signOut')}
        />
        <SettingsRow
          icon={Smartphone}
          label={strings.remove.label}
          onPress={() => askToConfirm('remove')}
        />
      </SettingsGroup>
      {status !== null && (
        <ConfirmSheet
          isOpen={isConfirming}
          onClose={() => setIsConfirming(false)}
          title={strings[action].title}
          message={`${describeUnsyncedItems(status.summary)} ${strings[action].consequence}`}
          confirmLabel={strings[action].label}
          isDestructive={action === 'remove'}
          isLoading={mutation.isPending}
          error={mutation.error}
          onConfirm={() => mutation.mutate({ shouldRemoveDiary: action === 'remove' })}
        />
      )}
    </>
  );
}
