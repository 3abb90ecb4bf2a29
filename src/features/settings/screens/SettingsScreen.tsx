import Constants from 'expo-constants';
import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bug from 'lucide-react-native/icons/bug';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '@/lib/platform/hooks';
import type { Preferences } from '@/lib/preferences';
import { usePreference, useUnits, useUpdatePreferences } from '@/lib/preferences/hooks';
import {
  LargeTitle,
  PickerRow,
  Screen,
  ScreenHeader,
  SegmentedControl,
  SettingsGroup,
  SettingsRow,
  showErrorToast,
  SwitchRow,
  Text,
} from '@/shared/components';
import { settingsStrings as strings } from '@/shared/constants/strings/settings';
import { spacing } from '@/shared/constants/theme';
import { getReminderOptions } from '@/shared/utils/reminderIntervals';

const THEME_OPTIONS = (['system', 'light', 'dark'] as const).map((value) => ({
  value,
  label: strings.themeModes[value],
}));
const UNIT_OPTIONS = (['metric', 'imperial'] as const).map((value) => ({
  value,
  label: strings.unitSystems[value],
}));

export interface SettingsScreenProps {
  /** Shown first, below the title. */
  accountCard?: ReactNode;
  /** Further `SettingsGroup`s, shown between Diary and About. */
  children?: ReactNode;
}

export function SettingsScreen({ accountCard, children }: SettingsScreenProps): ReactElement {
  const themeMode = usePreference('themeMode');
  const defaultReminderDays = usePreference('defaultReminderDays');
  const isCrashReportingEnabled = usePreference('isCrashReportingEnabled');
  const units = useUnits();
  const { mutate } = useUpdatePreferences();
  const { apiUrl } = usePlatform();
  const version = Constants.expoConfig?.version;

  function savePreferences(patch: Partial<Preferences>): void {
    mutate(patch, { onError: showErrorToast });
  }

  function openWebPage(path: string): void {
    openBrowserAsync(apiUrl + path).catch(showErrorToast);
  }

  return (
    <Screen header={<ScreenHeader />} contentStyle={styles.content}>
      <LargeTitle title={strings.title} style={styles.title} />
      {accountCard}
      <View style={styles.appearance}>
        <Text role="heading" variant="overline" color="textSecondary">
          {strings.appearance}
        </Text>
        <SegmentedControl
          label={strings.appearance}
          options={THEME_OPTIONS}
          value={themeMode}
          onChange={(value) => savePreferences({ themeMode: value })}
        />
      </View>
      <SettingsGroup title={strings.diary}>
        <PickerRow
          icon={Bell}
          label={strings.defaultReminder}
          options={getReminderOptions(defaultReminderDays)}
          value={defaultReminderDays}
          onChange={(value) => savePreferences({ defaultReminderDays: value })}
        />
        <PickerRow
          icon={Ruler}
          label={strings.units}
          options={UNIT_OPTIONS}
          value={units}
          onChange={(value) => savePreferences({ units: value })}
        />
        <SettingsRow
          icon={Globe}
          label={strings.openWebDiary}
          onPress={() => openWebPage('/diary')}
        />
      </SettingsGroup>
      {children}
      <SettingsGroup title={strings.about} footnote={version && strings.version(version)}>
        <SwitchRow
          icon={Bug}
          label={strings.crashReports}
          description={strings.crashReportsDescription}
          value={isCrashReportingEnabled}
          onChange={(value) => savePreferences({ isCrashReportingEnabled: value })}
        />
        <SettingsRow icon={Lock} label={strings.privacy} onPress={() => openWebPage('/privacy')} />
        <SettingsRow icon={FileText} label={strings.terms} onPress={() => openWebPage('/terms')} />
        <SettingsRow
          icon={BookOpen}
          label={strings.credits}
          onPress={() => router.push('/settings/credits')}
        />
      </SettingsGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.screen },
  title: { paddingTop: 0, marginBottom: -spacing.sm },
  appearance: { gap: spacing.sm },
});
