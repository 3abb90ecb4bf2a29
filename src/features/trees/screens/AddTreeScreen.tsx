import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, LargeTitle, Screen, ScreenHeader, Text } from '@/shared/components';
import { treeFormStrings } from '@/shared/constants/strings/treeForm';
import { spacing } from '@/shared/constants/theme';

import { DraftBanner } from '../components/DraftBanner';
import { PhotoSourceCard } from '../components/PhotoSourceCard';

const strings = treeFormStrings.chooser;

export function AddTreeScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader leading="close" />}>
      <LargeTitle title={strings.title} subtitle={strings.subtitle} />
      <DraftBanner />
      <PhotoSourceCard
        icon={Camera}
        title={strings.camera}
        description={strings.cameraHint}
        isPrimary
        onPress={() => router.push('/add/camera')}
      />
      <PhotoSourceCard
        icon={Images}
        title={strings.import}
        description={strings.importHint}
        onPress={() => router.push('/import')}
      />
      <View style={styles.privacy}>
        <Icon icon={Lock} color="textSecondary" size={14} />
        <Text variant="caption" color="textSecondary" style={styles.privacyText}>
          {strings.privacy}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  privacyText: { flexShrink: 1 },
});
