import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '@/features/session';
import type { Photo } from '@/lib/db';
import { Icon, Text } from '@/shared/components';
import { syncStrings } from '@/shared/constants/strings/sync';
import { spacing } from '@/shared/constants/theme';

/** In order of importance: a visit shows the first state that one of its photos is in. */
const STATES = [
  { name: 'unsendable', icon: CloudAlert, color: 'danger' },
  { name: 'retrying', icon: CloudAlert, color: 'accent' },
  { name: 'uploading', icon: CloudUpload, color: 'textSecondary' },
  { name: 'pending', icon: CloudUpload, color: 'textSecondary' },
  { name: 'elsewhere', icon: CloudOff, color: 'textSecondary' },
  { name: 'done', icon: CloudCheck, color: 'textSecondary' },
] as const;

function getStateName(photo: Photo): (typeof STATES)[number]['name'] {
  if (photo.remoteKey === null && photo.localPath === null) {
    return 'elsewhere';
  }
  if (photo.uploadState === 'failed') {
    return photo.nextUploadAt === null ? 'unsendable' : 'retrying';
  }
  return photo.uploadState;
}

export interface UploadStatusProps {
  photos: Photo[];
}

/** The backup state of a visit's photos. A guest has none. */
export function UploadStatus({ photos }: UploadStatusProps): ReactElement | null {
  const { account } = useSession();
  const stateNames = photos.map(getStateName);
  const state = STATES.find(({ name }) => stateNames.includes(name));
  if (account === null || state === undefined) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon icon={state.icon} color={state.color} size={14} />
      <Text variant="caption" color={state.color} style={styles.text}>
        {syncStrings.upload[state.name]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
