import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/features/photos';
import { Icon, Text } from '@/shared/components';
import { radii, shadows, spacing } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';
import { formatNumber } from '@/shared/utils/formatNumber';

import type { MarkerAppearance } from '../utils/markers';

/** The side of a square that holds any marker with its badge and shadow. */
export const MARKER_BOX_SIZE = 88;
const PIN_SIZE = 56;
const SELECTED_PIN_SIZE = 70;
const FRAME_WIDTH = 3;
const BADGE_SIZE = 22;

export interface MarkerViewProps {
  appearance: MarkerAppearance;
  /** Called when the photo has been drawn. With it, the photo does not fade in. */
  onPhotoLoadEnd?: () => void;
}

export function MarkerView({ appearance, onPhotoLoadEnd }: MarkerViewProps): ReactElement {
  const { colors } = useTheme();

  if (appearance.kind === 'device') {
    return (
      <View style={[styles.halo, { backgroundColor: colors.mapPositionHalo }]}>
        <View
          style={[styles.dot, { backgroundColor: colors.mapPosition, borderColor: colors.onPhoto }]}
        />
      </View>
    );
  }

  const { thumbnailPath, pinCount, isSelected } = appearance;
  const size = isSelected ? SELECTED_PIN_SIZE : PIN_SIZE;
  const backgroundColor = isSelected ? colors.primary : colors.mapPinFrame;
  return (
    <View style={[styles.frame, { width: size, height: size, backgroundColor }]}>
      <View style={[styles.photo, { backgroundColor: colors.surfaceMuted }]}>
        {thumbnailPath === null ? (
          <Icon icon={TreeDeciduous} color="primary" size={26} />
        ) : (
          <PhotoImage
            photo={{ thumbnailPath, localPath: null }}
            isAnimated={onPhotoLoadEnd === undefined}
            onLoadEnd={onPhotoLoadEnd}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {pinCount > 1 && (
        <View style={[styles.badge, { backgroundColor: colors.primary }]}>
          <Text variant="small" color="onPrimary" allowFontScaling={false} style={styles.count}>
            {formatNumber(pinCount)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
  dot: { width: 17, height: 17, borderWidth: FRAME_WIDTH, borderRadius: radii.pill },
  frame: {
    padding: FRAME_WIDTH,
    borderRadius: radii.control + FRAME_WIDTH,
    boxShadow: shadows.pin,
    pointerEvents: 'none',
  },
  photo: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
  },
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  count: { fontWeight: '700' },
});
