import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SettingsRowProps {
  label: string;
  icon?: LucideIcon;
  description?: string;
  value?: string;
  /** Replaces the chevron of a row that has `onPress`. `null` removes it. */
  trailing?: ReactNode;
  /** A switch or a button at the end of the row. With large text it moves below the label. */
  control?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function SettingsRow({
  label,
  icon,
  description,
  value,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} color="textSecondary" size={18} />,
  control,
  isDestructive = false,
  isDisabled = false,
}: SettingsRowProps): ReactElement {
  const color = isDestructive ? 'danger' : 'text';
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {icon && !hasLargeText && <Icon icon={icon} color={color} />}
      <View style={styles.labels}>
        <Text color={color}>{label}</Text>
        {value !== undefined && hasLargeText && <Text color="textSecondary">{value}</Text>}
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
        {hasLargeText && control !== undefined && (
          <View style={styles.controlBelow}>{control}</View>
        )}
      </View>
      {value !== undefined && !hasLargeText && (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {!hasLargeText && control}
      {trailing}
    </>
  );

  if (onPress === undefined) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  labels: { flex: 1, minWidth: '35%' },
  controlBelow: { alignItems: 'flex-start', paddingTop: spacing.sm },
  value: { flexShrink: 1, maxWidth: '45%' },
});
