import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DatePickerProps } from '@/lib/platform';
import { Button, Sheet } from '@/shared/components';
import { commonStrings } from '@/shared/constants/strings/common';
import { useTheme } from '@/shared/hooks/useTheme';

/** Opens the dialog once: the library's component would reset it whenever a callback changes. */
function AndroidDatePicker({
  mode,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: (_, date) => onConfirm(date),
      onDismiss: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

/** The iOS picker is an inline view that reports every turn of a wheel, so a sheet confirms it. */
function IosDatePicker({
  mode,
  title,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Sheet isOpen title={title} canSwipeToClose={false} onClose={onCancel}>
      <DateTimePicker
        mode={mode}
        display="spinner"
        value={selectedDate}
        maximumDate={maximumDate}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_, date) => setSelectedDate(date)}
        style={styles.picker}
      />
      <Button label={commonStrings.done} onPress={() => onConfirm(selectedDate)} />
    </Sheet>
  );
}

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  const Picker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
  return <Picker key={props.mode} {...props} />;
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
