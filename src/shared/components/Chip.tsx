import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radii, sizes, spacing } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_COLORS = {
  neutral: { fill: 'surfaceMuted', content: 'text' },
  accent: { fill: 'accentBackground', content: 'accent' },
  selected: { fill: 'primary', content: 'onPrimary' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` and `checkbox` announce `isSelected`. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  tone?: 'neutral' | 'accent';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
}

/** The pill is 34 pt high inside a 44 pt touch target, so rows of chips need no vertical gap. */
export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  tone = 'neutral',
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[isSelected ? 'selected' : tone];
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
        {icon && <Icon icon={icon} color={content} size={15} />}
        <Text variant="captionStrong" color={content} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={content} size={15} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 3,
  },
  pill: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
  },
  label: { flexShrink: 1 },
});
