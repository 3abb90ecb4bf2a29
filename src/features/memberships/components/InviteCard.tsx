import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/features/photos';
import type { TreeSummary } from '@/features/trees';
import { Card, LinkField, Text } from '@/shared/components';
import { membershipStrings } from '@/shared/constants/strings/memberships';
import { radii, spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';

const strings = membershipStrings.invite;

export interface InviteCardProps {
  summary: TreeSummary;
  url: string | null;
  /** Shows the photo across the card, for a screen that has little else yet. */
  isLarge: boolean;
}

export function InviteCard({
  summary: { tree, cover },
  url,
  isLarge,
}: InviteCardProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const isStacked = isLarge || hasLargeText;
  return (
    <Card style={styles.card}>
      <View style={isStacked ? styles.column : styles.row}>
        <PhotoImage
          photo={cover}
          variant={isStacked ? 'full' : 'thumbnail'}
          style={isStacked ? styles.largePhoto : styles.photo}
        />
        <View style={isStacked ? styles.largeLabels : styles.labels}>
          <Text variant="cardTitle" numberOfLines={2}>
            {tree.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {url === null ? strings.noLink : strings.linkNotice}
          </Text>
        </View>
      </View>
      {url !== null && <LinkField url={url} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: 88, height: 88, borderRadius: radii.control },
  labels: { flex: 1, gap: spacing.xs },
  column: { gap: spacing.md },
  largePhoto: { aspectRatio: 1.6, borderRadius: radii.control },
  largeLabels: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});
