import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';

import {
  Icon,
  LargeTitle,
  Screen,
  ScreenHeader,
  SettingsGroup,
  SettingsRow,
  showErrorToast,
} from '@/shared/components';
import { settingsStrings as strings } from '@/shared/constants/strings/settings';

export function CreditsScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader fallbackHref="/settings" />}>
      <LargeTitle title={strings.creditsTitle} subtitle={strings.creditsSubtitle} />
      {strings.creditGroups.map(({ title, credits }) => (
        <SettingsGroup key={title} title={title}>
          {credits.map(({ name, description, url }) => (
            <SettingsRow
              key={name}
              label={name}
              description={description}
              trailing={<Icon icon={ArrowUpRight} color="textSecondary" size={18} />}
              onPress={() => openBrowserAsync(url).catch(showErrorToast)}
            />
          ))}
        </SettingsGroup>
      ))}
      <SettingsGroup>
        <SettingsRow
          label={strings.licenses}
          description={strings.licensesDescription}
          onPress={() => router.push('/settings/licenses')}
        />
      </SettingsGroup>
    </Screen>
  );
}
