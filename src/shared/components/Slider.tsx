import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { useTheme } from '../hooks/useTheme';
import { Text } from './Text';

export interface SliderProps {
  label: string;
  /** `value` as the user reads it, such as "30%". */
  valueLabel: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

export function Slider({
  label,
  valueLabel,
  value,
  min,
  max,
  step,
  onChange,
}: SliderProps): ReactElement {
  const { colors, isDark } = useTheme();
  const hasLargeText = useHasLargeText();
  const slider = (
    <NativeSlider
      // The native slider does not translate `aria-` props.
      accessibilityLabel={label}
      accessibilityValue={{ text: valueLabel }}
      aria-valuenow={value}
      aria-valuetext={valueLabel}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      tapToSeek
      onValueChange={onChange}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.ring}
      thumbTintColor={isDark ? colors.onPhoto : colors.primary}
      style={[styles.slider, !hasLargeText && styles.fill]}
    />
  );

  return (
    <View>
      <View style={styles.row}>
        <Text
          aria-hidden
          variant="caption"
          color="textSecondary"
          style={hasLargeText ? styles.fill : styles.label}
        >
          {label}
        </Text>
        {!hasLargeText && slider}
        <Text aria-hidden variant="caption" align="right" style={styles.value}>
          {valueLabel}
        </Text>
      </View>
      {hasLargeText && slider}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { maxWidth: '35%' },
  fill: { flex: 1 },
  slider: { height: sizes.touchTarget },
  value: { minWidth: 36, fontVariant: ['tabular-nums'] },
});
