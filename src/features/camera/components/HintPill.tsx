import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/shared/components';
import { MAX_FONT_SCALE, radii, sizes, spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { useTheme } from '@/shared/hooks/useTheme';

export interface HintPillProps {
  icon: LucideIcon;
  label: string;
  isSuccess?: boolean;
}

export function HintPill({ icon, label, isSuccess = false }: HintPillProps): ReactElement {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const color = isSuccess ? 'onPrimary' : 'onPhoto';
  return (
    <View
      role="status"
      style={[
        styles.pill,
        hasLargeText && styles.compactPill,
        { backgroundColor: isSuccess ? colors.success : colors.scrim },
      ]}
    >
      <Icon icon={icon} color={color} />
      <Text
        variant="bodyStrong"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        color={color}
        style={[styles.label, !hasLargeText && styles.enlargedLabel]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 18,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
  },
  compactPill: { paddingHorizontal: spacing.sm, borderRadius: radii.control },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  enlargedLabel: { fontSize: 17 },
});
