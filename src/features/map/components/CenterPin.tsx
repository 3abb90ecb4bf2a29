import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/components';
import { radii, shadows } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';

const HEAD_SIZE = 46;
const STEM_HEIGHT = 16;
const TIP_SIZE = 8;

/** A pin whose tip is at the centre of its parent. */
export function CenterPin(): ReactElement {
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.primary };
  return (
    <View aria-hidden style={styles.pin}>
      <View style={[styles.head, fill, { borderColor: colors.surface }]}>
        <Icon icon={TreeDeciduous} color="onPrimary" size={22} />
      </View>
      <View style={[styles.stem, fill]} />
      <View style={[styles.tip, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    bottom: '50%',
    alignSelf: 'center',
    alignItems: 'center',
    marginBottom: -TIP_SIZE / 2,
    pointerEvents: 'none',
  },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radii.pill,
    boxShadow: shadows.pin,
  },
  stem: { width: 2, height: STEM_HEIGHT },
  tip: { width: TIP_SIZE, height: TIP_SIZE, marginTop: -1, borderRadius: radii.pill },
});
