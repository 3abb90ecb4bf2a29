import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/features/photos';
import { Text, Touchable } from '@/shared/components';
import { radii, spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { formatLocalDate } from '@/shared/utils/formatDate';

import type { TreeMatch } from '../services/matchingTrees';
import type { VisitMatch } from '../services/matchingVisits';
import { describeTreeMatch } from '../utils/describeTreeMatch';
import { HighlightedText } from './HighlightedText';

function openResult(href: Href): void {
  Keyboard.dismiss();
  router.push(href);
}

export interface TreeResultRowProps {
  match: TreeMatch;
  terms: string[];
}

export function TreeResultRow({
  match: { tree, thumbnailPath },
  terms,
}: TreeResultRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const description = describeTreeMatch(tree, terms);
  return (
    <Touchable onPress={() => openResult(`/tree/${tree.id}`)} style={styles.row}>
      <PhotoImage photo={{ thumbnailPath, localPath: null }} style={styles.photo} />
      <View style={styles.text}>
        <HighlightedText
          text={tree.name}
          terms={terms}
          variant="cardTitle"
          numberOfLines={hasLargeText ? 4 : 2}
        />
        {description !== '' && (
          <HighlightedText
            text={description}
            terms={terms}
            variant="caption"
            color="textSecondary"
            numberOfLines={hasLargeText ? 4 : 2}
          />
        )}
      </View>
    </Touchable>
  );
}

export interface VisitResultRowProps {
  visit: VisitMatch;
  terms: string[];
}

export function VisitResultRow({ visit, terms }: VisitResultRowProps): ReactElement {
  const { id, treeId, treeName, note, takenAtLocal, thumbnailPath } = visit;
  const hasLargeText = useHasLargeText();
  const hasNote = note !== '';
  return (
    <Touchable onPress={() => openResult(`/tree/${treeId}?visitId=${id}`)} style={styles.row}>
      <PhotoImage photo={{ thumbnailPath, localPath: null }} style={styles.photo} />
      <View style={styles.text}>
        <HighlightedText
          text={hasNote ? note : treeName}
          terms={terms}
          numberOfLines={hasLargeText ? 4 : 2}
        />
        <View style={!hasLargeText && styles.caption}>
          {hasNote && (
            <HighlightedText
              text={treeName}
              terms={terms}
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.treeName}
            />
          )}
          <Text variant="caption" color="textSecondary" style={styles.date}>
            {hasNote && !hasLargeText && '\u00a0· '}
            {formatLocalDate(takenAtLocal)}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 6 },
  photo: { width: 64, height: 64, borderRadius: radii.control },
  text: { flex: 1, gap: 2 },
  caption: { flexDirection: 'row' },
  treeName: { flexShrink: 1 },
  date: { flexShrink: 0, maxWidth: '100%' },
});
