import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { usePlatform } from '@/lib/platform/hooks';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm:00' };

export interface LocalTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** A wall-clock time, a day or a year in ISO 8601. `null` starts at the present. */
  value: string | null;
  isFutureAllowed?: boolean;
  /** Receives `YYYY-MM-DD` in `date` mode and `HH:mm:ss` in `time` mode. */
  onChange: (value: string) => void;
  onClose: () => void;
}

/** The system's picker for wall-clock text. It is open while it is mounted. */
export function LocalTimePicker({
  mode,
  title,
  value,
  isFutureAllowed = false,
  onChange,
  onClose,
}: LocalTimePickerProps): ReactElement {
  const { DatePicker, clock } = usePlatform();
  const now = clock.getNow();
  return (
    <DatePicker
      mode={mode}
      title={title}
      value={value === null ? now : parseISO(value)}
      maximumDate={mode === 'date' && !isFutureAllowed ? now : undefined}
      onConfirm={(date) => {
        onClose();
        onChange(format(date, VALUE_FORMATS[mode]));
      }}
      onCancel={onClose}
    />
  );
}
