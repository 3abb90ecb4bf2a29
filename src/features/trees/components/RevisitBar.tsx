import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/shared/components';
import { treeStrings } from '@/shared/constants/strings/trees';
import { spacing } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';

import type { TreeSummary } from '../services/treeSummaries';
import { Fade } from './Fade';

const FADE_HEIGHT = spacing.xl;

export interface RevisitBarProps {
  summary: TreeSummary;
}

/** The Tree Page's main action. The content above fades out behind it. */
export function RevisitBar({ summary: { tree, visitCount } }: RevisitBarProps): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <View style={[styles.bar, { backgroundColor: colors.background, paddingBottom }]}>
      <View style={styles.fade}>
        <Fade color={colors.background} height={FADE_HEIGHT} topOpacity={0} bottomOpacity={1} />
      </View>
      <Button
        label={visitCount > 0 ? treeStrings.page.revisit : treeStrings.page.takePhoto}
        icon={Camera}
        onPress={() => router.push(`/tree/${tree.id}/revisit`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xs, paddingHorizontal: spacing.screen },
  fade: { position: 'absolute', top: -FADE_HEIGHT, left: 0, right: 0, pointerEvents: 'none' },
});
