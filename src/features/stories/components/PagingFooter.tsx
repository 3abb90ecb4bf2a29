import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner, Text } from '@/shared/components';
import { commonStrings } from '@/shared/constants/strings/common';
import { storyStrings } from '@/shared/constants/strings/stories';
import { spacing } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';

type PagedQuery = UseInfiniteQueryResult<unknown>;

/** For a list's `onEndReached`. After a failure only the footer's button tries again. */
export function loadNextPage(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetchNextPageError) {
    void query.fetchNextPage({ cancelRefetch: false });
  }
}

export interface PagingFooterProps {
  query: PagedQuery;
  /** Shown after the last page. */
  endMessage?: string;
}

export function PagingFooter({ query, endMessage }: PagingFooterProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.footer}>
      {query.isFetchingNextPage && (
        <ActivityIndicator
          accessibilityLabel={commonStrings.loading}
          color={colors.textSecondary}
        />
      )}
      {query.isFetchNextPageError && !query.isFetching && (
        <Banner
          message={storyStrings.moreFailed}
          action={{ label: commonStrings.tryAgain, onPress: () => void query.fetchNextPage() }}
        />
      )}
      {endMessage !== undefined && query.isSuccess && !query.hasNextPage && (
        <Text variant="italic" color="textSecondary" align="center">
          {endMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.screen, paddingTop: spacing.sm },
});
