import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { DisplayTitle } from './DisplayTitle';
import { Text } from './Text';

export interface LargeTitleProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The one large title of a screen. It has no horizontal margin of its own. */
export function LargeTitle({ title, subtitle, trailing, style }: LargeTitleProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.row, hasLargeText && styles.wrappingRow]}>
        <DisplayTitle style={styles.title}>{title}</DisplayTitle>
        {trailing ? <View style={styles.row}>{trailing}</View> : null}
      </View>
      {subtitle !== undefined && (
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.xs },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  wrappingRow: { flexWrap: 'wrap' },
  title: { flexGrow: 1, flexShrink: 1, paddingTop: spacing.xs },
});
