import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';

import { refreshDiary, retryUploads } from '@/features/sync';
import type { Diary } from '@/lib/diary';
import { useDiaryMutation } from '@/lib/diary/hooks';
import { usePreference, useUpdatePreferences } from '@/lib/preferences/hooks';
import { SettingsGroup, SettingsRow, showErrorToast, SwitchRow } from '@/shared/components';
import { accountStrings } from '@/shared/constants/strings/account';

const strings = accountStrings.backup;

async function backUpNow(diary: Diary): Promise<void> {
  await retryUploads(diary, 'all');
  await refreshDiary(diary);
}

export function BackupGroup(): ReactElement {
  const isWifiOnly = usePreference('isBackupWifiOnly');
  const updatePreferences = useUpdatePreferences();
  const backup = useDiaryMutation(backUpNow);
  return (
    <SettingsGroup title={strings.title}>
      <SwitchRow
        icon={Wifi}
        label={strings.wifiOnly}
        description={strings.wifiOnlyDescription}
        value={isWifiOnly}
        onChange={(isBackupWifiOnly) =>
          updatePreferences.mutate({ isBackupWifiOnly }, { onError: showErrorToast })
        }
      />
      <SettingsRow
        icon={RefreshCw}
        label={strings.syncNow}
        trailing={null}
        isDisabled={backup.isPending}
        onPress={() => backup.mutate(undefined, { onError: showErrorToast })}
      />
    </SettingsGroup>
  );
}
