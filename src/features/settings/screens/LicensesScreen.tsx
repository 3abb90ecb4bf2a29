import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Screen, ScreenHeader, SettingsRow, Sheet, Text } from '@/shared/components';
import { settingsStrings as strings } from '@/shared/constants/strings/settings';
import { spacing } from '@/shared/constants/theme';

import { listPackageLicenses, type PackageLicense } from '../services/licenses';

export function LicensesScreen(): ReactElement {
  const [licenses] = useState(listPackageLicenses);
  const [selectedLicense, setSelectedLicense] = useState<PackageLicense | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function showLicense(license: PackageLicense): void {
    setSelectedLicense(license);
    setIsSheetOpen(true);
  }

  return (
    <Screen
      layout="fixed"
      header={<ScreenHeader title={strings.licenses} fallbackHref="/settings/credits" />}
    >
      <FlashList
        data={licenses}
        keyExtractor={({ name }) => name}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <SettingsRow label={item.name} onPress={() => showLicense(item)} />
        )}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={selectedLicense?.name}
        onClose={() => setIsSheetOpen(false)}
      >
        <Text variant="caption">{selectedLicense?.text}</Text>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
});
