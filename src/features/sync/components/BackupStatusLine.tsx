import { isSameDay } from 'date-fns/isSameDay';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '@/lib/platform/hooks';
import { Icon, ProgressBar, Skeleton, Text } from '@/shared/components';
import { syncStrings } from '@/shared/constants/strings/sync';
import { spacing, typography } from '@/shared/constants/theme';
import { formatInstant } from '@/shared/utils/formatDate';

import { useBackupStatus } from '../hooks/useBackupStatus';

const ICONS = {
  paused: CloudOff,
  failed: CloudAlert,
  uploading: CloudUpload,
  downloading: CloudDownload,
  complete: CloudCheck,
};

function formatSyncTime(syncedAt: string, now: Date): string {
  return formatInstant(syncedAt, isSameDay(syncedAt, now) ? 'time' : 'medium');
}

export function BackupStatusLine(): ReactElement {
  const { clock } = usePlatform();
  const status = useBackupStatus();
  if (status === null) {
    return <Skeleton style={styles.skeleton} />;
  }
  const { kind, text, progress, summary } = status;
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Icon icon={ICONS[kind]} color={kind === 'failed' ? 'accent' : 'text'} />
        <Text style={styles.text}>{text}</Text>
      </View>
      {progress !== undefined && <ProgressBar label={text} progress={progress} />}
      {summary.lastPulledAt !== null && (
        <Text variant="caption" color="textSecondary">
          {syncStrings.backup.lastSynced(formatSyncTime(summary.lastPulledAt, clock.getNow()))}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  skeleton: { height: typography.body.lineHeight + spacing.sm + typography.caption.lineHeight },
});
