import { Picker } from '@react-native-picker/picker';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { commonStrings } from '../constants/strings/common';
import { useTheme } from '../hooks/useTheme';
import type { Option } from '../types/option';
import { Button } from './Button';
import { Icon } from './Icon';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';
import { Sheet } from './Sheet';

export interface PickerRowProps<Value> extends Pick<SettingsRowProps, 'label' | 'icon'> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that opens the system's picker: a wheel in a sheet on iOS, a dialog on Android. */
export function PickerRow<Value>({
  label,
  icon,
  options,
  value,
  onChange,
}: PickerRowProps<Value>): ReactElement {
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const row = { label, icon, value: selectedLabel };

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={selectedLabel}
      onValueChange={(_, index) => options[index] && onChange(options[index].value)}
      itemStyle={{ color: colors.text }}
      style={!isWheel && styles.overlay}
    >
      {options.map((option) => (
        <Picker.Item key={option.label} label={option.label} value={option.label} />
      ))}
    </Picker>
  );

  if (isWheel) {
    return (
      <>
        <SettingsRow {...row} onPress={() => setIsSheetOpen(true)} />
        {/* The sheet's swipe would take the drag that turns the wheel. */}
        <Sheet
          title={label}
          canSwipeToClose={false}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        >
          {picker}
          <Button label={commonStrings.done} onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      </>
    );
  }
  return (
    <View>
      <View aria-hidden>
        <SettingsRow
          {...row}
          trailing={<Icon icon={ChevronRight} color="textSecondary" size={18} />}
        />
      </View>
      {picker}
    </View>
  );
}

const styles = StyleSheet.create({
  // The picker takes the row's taps. TalkBack would skip it at an opacity of 0.
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.005 },
});
