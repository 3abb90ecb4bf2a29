import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VisitCover } from '@/features/visits';
import { Icon, Text } from '@/shared/components';
import { compareStrings as strings } from '@/shared/constants/strings/compare';
import { spacing } from '@/shared/constants/theme';

export interface AlignmentStatusProps {
  isLinedUp: boolean;
  /** The visits of the pair that this device aligns. */
  alignableCovers: VisitCover[];
}

export function AlignmentStatus({
  isLinedUp,
  alignableCovers,
}: AlignmentStatusProps): ReactElement {
  const isPending = alignableCovers.some(
    ({ cover }) => cover.alignment === null && !cover.isAlignmentAttempted,
  );
  const unalignedLabel = isPending ? strings.liningUp : strings.notLinedUp;
  return (
    <View style={styles.status}>
      {isLinedUp && <Icon icon={Check} color="success" size={16} />}
      <Text
        accessibilityLiveRegion="polite"
        variant="caption"
        color={isLinedUp ? 'success' : 'textSecondary'}
      >
        {isLinedUp ? strings.linedUp : unalignedLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
