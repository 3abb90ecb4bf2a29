import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/features/photos';
import { Card, Icon, Text, Touchable } from '@/shared/components';
import { yearReviewStrings as strings } from '@/shared/constants/strings/yearReview';
import { radii, spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';

import type { YearReview } from '../services/yearReview';

export interface MostVisitedCardProps {
  tree: YearReview['mostVisitedTree'];
}

export function MostVisitedCard({ tree }: MostVisitedCardProps): ReactElement {
  const visitCount = strings.visitCount(tree.visitCount);
  const hasLargeText = useHasLargeText();
  return (
    <Touchable onPress={() => router.push(`/tree/${tree.id}`)}>
      <Card style={styles.card}>
        {!hasLargeText && (
          <PhotoImage
            photo={{ thumbnailPath: tree.thumbnailPath, localPath: null }}
            style={styles.photo}
          />
        )}
        <View style={styles.text}>
          <Text variant="overline" color="textSecondary">
            {strings.mostVisited}
          </Text>
          <Text variant="title" numberOfLines={2}>
            {tree.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {tree.isVisitedInEverySeason ? strings.inEverySeason(visitCount) : visitCount}
          </Text>
        </View>
        <Icon icon={ChevronRight} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: spacing.md },
  photo: { width: 84, height: 84, borderRadius: radii.control },
  text: { flex: 1, gap: 2 },
});
