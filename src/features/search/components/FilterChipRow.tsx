import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/shared/components';
import { sizes, spacing } from '@/shared/constants/theme';

export interface FilterChipRowProps {
  label: string;
  options: { value: number; label: string; accessibilityLabel?: string }[];
  value: number | null;
  onChange: (value: number | null) => void;
}

/** Selects at most one option. Pressing the selected one clears it. */
export function FilterChipRow({
  label,
  options,
  value,
  onChange,
}: FilterChipRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {options.map(({ value: optionValue, ...labels }) => (
        <Chip
          key={optionValue}
          {...labels}
          role="checkbox"
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue === value ? null : optionValue)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, minHeight: sizes.touchTarget },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
