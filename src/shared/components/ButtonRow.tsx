import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';

/** Buttons of equal width, with the main one last. With large text they stack, main one first. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View style={hasLargeText ? styles.column : styles.row}>
      {Children.toArray(children).map((button) => (
        <View key={(button as ReactElement).key} style={!hasLargeText && styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flexDirection: 'column-reverse', gap: spacing.sm },
  cell: { flex: 1 },
});
