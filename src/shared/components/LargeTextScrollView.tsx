import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { useHasLargeText } from '../hooks/useHasLargeText';

export type LargeTextScrollViewProps = Pick<
  ScrollViewProps,
  'children' | 'style' | 'contentContainerStyle'
>;

/** With large text, `children` scroll in the height that is left. Otherwise it adds no view. */
export function LargeTextScrollView({ style, ...props }: LargeTextScrollViewProps): ReactNode {
  return useHasLargeText() ? (
    <ScrollView keyboardShouldPersistTaps="handled" style={[styles.view, style]} {...props} />
  ) : (
    props.children
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 0, flexShrink: 1 },
});
