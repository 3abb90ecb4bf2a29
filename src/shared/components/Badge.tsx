import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MAX_FONT_SCALE, type ColorName, radii, spacing } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

const TONE_COLORS = {
  accent: { fill: 'accentBackground', content: 'accent' },
  neutral: { fill: 'surfaceMuted', content: 'textSecondary' },
  primary: { fill: 'primary', content: 'onPrimary' },
  danger: { fill: 'dangerBackground', content: 'danger' },
  onPhoto: { fill: 'scrim', content: 'onPhoto' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export interface BadgeProps {
  label: string;
  tone?: keyof typeof TONE_COLORS;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'accent', icon, style }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon icon={icon} color={content} size={13} />}
      <Text
        variant={tone === 'onPhoto' ? 'caption' : 'small'}
        color={content}
        maxFontSizeMultiplier={tone === 'onPhoto' ? MAX_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1, fontWeight: '600' },
});
