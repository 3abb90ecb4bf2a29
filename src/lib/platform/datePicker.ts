/** The system's date or time picker. It is open while it is mounted. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
