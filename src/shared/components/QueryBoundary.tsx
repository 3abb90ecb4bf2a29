import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStrings } from '../constants/strings/common';
import { spacing } from '../constants/theme';
import { getErrorMessage } from '../utils/errors';
import { Skeleton } from './Skeleton';
import { StateView } from './StateView';

export interface QueryBoundaryProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  /** Replaces the default skeleton with one in the shape of the content. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows the loading and error states of `query`. Loaded data stays when a refetch fails. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error !== null) {
    return (
      <StateView
        icon={CircleAlert}
        title={commonStrings.loadFailedTitle}
        message={getErrorMessage(query.error)}
        action={{ label: commonStrings.tryAgain, onPress: () => query.refetch() }}
      />
    );
  }
  return (
    <View
      accessible
      aria-busy
      role="progressbar"
      aria-label={commonStrings.loading}
      style={styles.fill}
    >
      {skeleton ?? (
        <View style={styles.skeleton}>
          <Skeleton style={styles.block} />
          <Skeleton style={styles.line} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  skeleton: { gap: spacing.md, padding: spacing.screen },
  block: { height: 200 },
  line: { width: '60%', height: 20 },
});
