import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, radii, sizes, spacing } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_COLORS = {
  neutral: { fill: 'surfaceMuted', content: 'text' },
  accent: { fill: 'accentBackground', content: 'accent' },
  danger: { fill: 'dangerBackground', content: 'danger' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export interface BannerProps {
  message: string;
  tone?: keyof typeof TONE_COLORS;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone = 'neutral',
  icon,
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  const hasLargeText = useHasLargeText();
  const isError = tone === 'danger';
  return (
    <View
      style={[
        styles.banner,
        hasLargeText && styles.wrapping,
        { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {!hasLargeText && (
        <Icon icon={icon ?? (isError ? CircleAlert : Info)} color={content} size={18} />
      )}
      <Text
        role={isError ? 'alert' : undefined}
        accessibilityLiveRegion="polite"
        variant="caption"
        color={content}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          style={[styles.action, hasLargeText && styles.actionBelow]}
        >
          <Text variant="captionStrong" color={content} align="right" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.control,
  },
  wrapping: { flexWrap: 'wrap' },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  actionBelow: { width: '100%', maxWidth: '100%', paddingBottom: spacing.sm },
  actionLabel: { textDecorationLine: 'underline' },
});
