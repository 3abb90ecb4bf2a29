import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, RingsMark, Text } from '@/shared/components';
import { treeMapStrings } from '@/shared/constants/strings/treeMap';
import { shadows, spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';

export function EmptyMapCard(): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Card style={styles.card}>
      {!hasLargeText && <RingsMark size={84} ringCount={3} icon={Sprout} />}
      <View style={styles.text}>
        <Text role="heading" variant="cardTitle">
          {treeMapStrings.emptyTitle}
        </Text>
        <Text variant="caption" color="textSecondary">
          {treeMapStrings.emptyMessage}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    boxShadow: shadows.floating,
  },
  text: { flex: 1, gap: spacing.xs },
});
