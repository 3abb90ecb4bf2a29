import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';

export interface TreePaperProps {
  children: ReactNode;
}

/** The rounded panel that overlaps the foot of the hero. */
export function TreePaper({ children }: TreePaperProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.paper, { backgroundColor: colors.background }]}>{children}</View>;
}

const styles = StyleSheet.create({
  paper: {
    gap: spacing.lg,
    marginTop: -radii.sheet,
    paddingTop: spacing.screen,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
