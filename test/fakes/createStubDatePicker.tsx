import { Button } from 'react-native';

import type { DatePickerProps } from '@/lib/platform';

/** Returns a picker with one button, "Pick date", that confirms `localTime`. */
export function createStubDatePicker(localTime: string) {
  return function StubDatePicker({ onConfirm }: DatePickerProps) {
    return <Button title="Pick date" onPress={() => onConfirm(new Date(localTime))} />;
  };
}
