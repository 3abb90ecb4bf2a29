import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTopSheetId } from '../hooks/useSheetStack';

/** Draws sheets over `children`, and meanwhile hides `children` from screen readers. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const hasVisibleSheet = useTopSheetId() !== undefined;
  return (
    <BottomSheetModalProvider>
      {/* If it were collapsable, a change of `aria-hidden` would reparent the native screens. */}
      <View collapsable={false} aria-hidden={hasVisibleSheet} style={styles.screens}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
