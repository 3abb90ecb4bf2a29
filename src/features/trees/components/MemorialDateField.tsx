import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LocalTimePicker } from '@/features/visits';
import { Button, IconButton, TextField } from '@/shared/components';
import { treeFormStrings } from '@/shared/constants/strings/treeForm';
import { sizes, spacing, typography } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';

import type { TreeFieldProps } from '../hooks/useTreeForm';
import { memorialDateSchema } from '../schema';
import { formatMemorialDate, getMonthDay } from '../utils/memorialDates';

const strings = treeFormStrings.memorial;
const YEAR_LENGTH = 4;
/** From the bottom of the label to the buttons, which lie inside the input. */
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
  const yearOnlyAction = {
    icon: X,
    label: strings.useYearOnly(label),
    onPress: () => onChange(value.slice(0, YEAR_LENGTH)),
  };
  const pickDateAction = {
    icon: Calendar,
    label: strings.pickFullDate(label),
    onPress: () => setIsPickerOpen(true),
  };
  const actions = isFullDate ? [yearOnlyAction, pickDateAction] : [pickDateAction];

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
      {hasLargeText ? (
        actions.map((action) => (
          <Button key={action.label} variant="secondary" isCompact {...action} />
        ))
      ) : (
        <View style={[styles.buttons, { top: labelHeight + BUTTON_OFFSET }]}>
          {actions.map((action) => (
            <IconButton key={action.label} {...action} />
          ))}
        </View>
      )}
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
  buttons: { position: 'absolute', right: spacing.xs, flexDirection: 'row' },
});
