import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LocalTimePicker } from '@/features/visits';
import { IconButton, TextField } from '@/shared/components';
import { treeFormStrings } from '@/shared/constants/strings/treeForm';
import { sizes, spacing, typography } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';

import type { TreeFieldProps } from '../hooks/useTreeForm';
import { memorialDateSchema } from '../schema';
import { formatMemorialDate, getMonthDay } from '../utils/memorialDates';

const strings = treeFormStrings.memorial;
const YEAR_LENGTH = 4;
/** From the bottom of the label to the buttons, which lie inside the input unless text is large. */
const BUTTON_OFFSET = 10;

export interface MemorialDateFieldProps extends TreeFieldProps {
  name: 'memorial.bornDate' | 'memorial.diedDate';
  label: string;
}

/** A year is typed; a full date comes from the system's picker. */
export function MemorialDateField({ form, name, label }: MemorialDateFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const labelHeight = typography.captionStrong.lineHeight * useWindowDimensions().fontScale;
  const hasLargeText = useHasLargeText();
  const isFullDate = getMonthDay(value) !== null;
  const buttonVariant = hasLargeText ? 'muted' : 'plain';
  const overlayStyle = [styles.buttonsInInput, { top: labelHeight + BUTTON_OFFSET }];

  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label={label}
        value={formatMemorialDate(value)}
        error={fieldState.error?.message}
        placeholder={strings.yearPlaceholder}
        inputMode="numeric"
        readOnly={isFullDate}
        onChangeText={onChange}
        onBlur={onBlur}
        multiline={isFullDate && hasLargeText}
        style={!hasLargeText && styles.inputWithButtons}
      />
      <View style={[styles.buttons, !hasLargeText && overlayStyle]}>
        {isFullDate && (
          <IconButton
            icon={X}
            label={strings.useYearOnly(label)}
            variant={buttonVariant}
            onPress={() => onChange(value.slice(0, YEAR_LENGTH))}
          />
        )}
        <IconButton
          icon={Calendar}
          label={strings.pickFullDate(label)}
          variant={buttonVariant}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {isPickerOpen && (
        <LocalTimePicker
          mode="date"
          title={label}
          value={memorialDateSchema.safeParse(value).data || null}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  inputWithButtons: { paddingRight: 2 * sizes.touchTarget },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
  buttonsInInput: { position: 'absolute', right: spacing.xs, gap: 0 },
});
