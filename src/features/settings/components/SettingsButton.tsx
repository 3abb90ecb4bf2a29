import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { IconButton } from '@/shared/components';
import { settingsStrings } from '@/shared/constants/strings/settings';

export function SettingsButton(): ReactElement {
  return (
    <IconButton
      icon={Settings}
      label={settingsStrings.title}
      variant="paper"
      onPress={() => router.push('/settings')}
    />
  );
}
