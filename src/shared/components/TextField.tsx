import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { radii, sizes, spacing } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { formatNumber } from '../utils/formatNumber';
import { countCodePoints } from '../utils/textSchema';
import { Text } from './Text';

/** The counter appears once this fraction of the limit is used. */
const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  /** Drives the counter only. Pasted text is never cut; the form's schema refuses it. */
  maxCodePoints?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  maxCodePoints = Infinity,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(inputProps.value);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  const message = error ?? hint;

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="captionStrong" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        {length >= maxCodePoints * COUNTER_THRESHOLD && (
          <Text variant="caption" color={length > maxCodePoints ? 'danger' : 'textSecondary'}>
            {formatNumber(length)} / {formatNumber(maxCodePoints)}
          </Text>
        )}
      </View>
      <TextInput
        aria-label={label}
        accessibilityHint={message}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            color: colors.text,
            backgroundColor: colors.surface,
            borderColor: error === undefined ? validBorderColor : colors.danger,
          },
          style,
        ]}
        {...inputProps}
      />
      {message !== undefined && (
        <Text
          role={error === undefined ? undefined : 'alert'}
          accessibilityLiveRegion="polite"
          variant="caption"
          color={error === undefined ? 'textSecondary' : 'danger'}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderWidth: 1.5,
    borderRadius: radii.control,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 104, maxHeight: 200, textAlignVertical: 'top' },
});
