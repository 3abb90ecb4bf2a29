import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader, Skeleton } from '@/shared/components';
import { commonStrings } from '@/shared/constants/strings/common';
import { sizes, spacing } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';

import { useHeroHeight } from './TreeHero';
import { TreePaper } from './TreePaper';

/** The hero and the panel of a tree or a story that is loading, with a way back. */
export function TreePageSkeleton(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const heroHeight = useHeroHeight();
  return (
    <View style={[styles.page, { backgroundColor: colors.background }]}>
      <View accessible aria-busy role="progressbar" aria-label={commonStrings.loading}>
        <Skeleton style={[styles.hero, { height: heroHeight }]} />
        <TreePaper>
          <View style={styles.heading}>
            <Skeleton style={styles.name} />
            <Skeleton style={styles.species} />
          </View>
          <Skeleton style={styles.actions} />
        </TreePaper>
      </View>
      <View style={[styles.header, { top: insets.top }]}>
        <ScreenHeader fallbackHref="/trees" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { position: 'absolute', left: spacing.xs, right: spacing.xs },
  hero: { borderRadius: 0 },
  heading: { gap: spacing.sm },
  name: { width: '55%', height: 34 },
  species: { width: '40%', height: 19 },
  actions: { height: sizes.button },
});
