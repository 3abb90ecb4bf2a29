import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHeroHeight, useTopBarHeight } from '@/features/trees';
import { Skeleton } from '@/shared/components';
import { radii, sizes, spacing } from '@/shared/constants/theme';

import { StoryBoundary } from '../components/StoryBoundary';
import { StoryPage } from '../components/StoryPage';

export function StoryScreen(): ReactElement {
  const heroHeight = useHeroHeight() - useTopBarHeight() - radii.sheet;
  const skeleton = (
    <View style={styles.skeleton}>
      <Skeleton style={{ height: heroHeight }} />
      <Skeleton style={styles.name} />
      <Skeleton style={styles.button} />
    </View>
  );
  return <StoryBoundary skeleton={skeleton}>{(props) => <StoryPage {...props} />}</StoryBoundary>;
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.screen, paddingHorizontal: spacing.screen },
  name: { width: '60%', height: sizes.button },
  button: { height: sizes.button },
});
