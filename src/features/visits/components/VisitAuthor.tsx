import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UserAvatar } from '@/features/session';
import { useDiary } from '@/lib/diary/hooks';
import { Text } from '@/shared/components';
import { commonStrings } from '@/shared/constants/strings/common';
import { visitStrings } from '@/shared/constants/strings/visits';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';

import type { DisplayVisit } from '../types';

export interface VisitAuthorProps {
  entry: DisplayVisit;
}

export function VisitAuthor({ entry: { visit, author } }: VisitAuthorProps): ReactElement {
  const { userId } = useDiary();
  const hasLargeText = useHasLargeText();
  const name =
    visit.authorId === userId
      ? commonStrings.you
      : (author?.displayName ?? visitStrings.unknownAuthor);
  return (
    <View style={[styles.row, { maxWidth: hasLargeText ? '100%' : '45%' }]}>
      <UserAvatar
        name={author?.displayName ?? name}
        avatarUrl={author?.avatarUrl ?? null}
        size={22}
      />
      <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
