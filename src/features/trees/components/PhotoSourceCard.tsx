import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon, Text, Touchable } from '@/shared/components';
import { radii, spacing } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';
import { buildRingPath } from '@/shared/utils/ringPath';

const RING_RADII = [42, 62, 84, 108, 134, 162];
const RINGS_SIZE = 340;
/** The centre of the rings and of the icon, from the card's top right corner. */
const CENTER_OFFSET = 68;

export interface PhotoSourceCardProps {
  icon: LucideIcon;
  title: string;
  description: string;
  isPrimary?: boolean;
  onPress: () => void;
}

export function PhotoSourceCard({
  icon,
  title,
  description,
  isPrimary = false,
  onPress,
}: PhotoSourceCardProps): ReactElement {
  const { colors } = useTheme();
  const contentColor = isPrimary ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      onPress={onPress}
      style={[styles.card, { backgroundColor: isPrimary ? colors.primary : colors.surface }]}
    >
      <View aria-hidden style={styles.rings}>
        <Svg
          width={RINGS_SIZE}
          height={RINGS_SIZE}
          viewBox={`${-RINGS_SIZE / 2} ${-RINGS_SIZE / 2} ${RINGS_SIZE} ${RINGS_SIZE}`}
          style={StyleSheet.absoluteFill}
        >
          {RING_RADII.map((radius, index) => (
            <Path
              key={radius}
              d={buildRingPath(radius, index)}
              fill="none"
              stroke={colors[contentColor]}
              strokeOpacity={0.3 - index * 0.05}
            />
          ))}
        </Svg>
        <Icon icon={icon} color={contentColor} size={32} />
      </View>
      <Text variant="title" color={contentColor}>
        {title}
      </Text>
      <Text color={isPrimary ? 'onPrimary' : 'textSecondary'}>{description}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.xs,
    padding: spacing.screen,
    paddingTop: CENTER_OFFSET + spacing.xl,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  rings: {
    position: 'absolute',
    top: CENTER_OFFSET - RINGS_SIZE / 2,
    right: CENTER_OFFSET - RINGS_SIZE / 2,
    width: RINGS_SIZE,
    height: RINGS_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
