import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ImageDown from 'lucide-react-native/icons/image-down';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { SettingsGroup, SettingsRow } from '@/shared/components';
import { exportStrings as strings } from '@/shared/constants/strings/export';

export function DataSettingsGroup(): ReactElement {
  return (
    <SettingsGroup title={strings.settingsGroup}>
      <SettingsRow
        icon={ImageDown}
        label={strings.gallery.title}
        onPress={() => router.push('/export')}
      />
      <SettingsRow
        icon={Archive}
        label={strings.archive.title}
        onPress={() => router.push('/settings/archive')}
      />
      <SettingsRow
        icon={Trash2}
        label={strings.deleted.title}
        onPress={() => router.push('/settings/deleted')}
      />
    </SettingsGroup>
  );
}
