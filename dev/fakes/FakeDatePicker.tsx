import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import type { DatePickerProps } from '@/lib/platform';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function FakeDatePicker(props: DatePickerProps): ReactElement {
  const { mode, title, value, maximumDate, onConfirm, onCancel } = props;

  function submitValue(form: FormData): void {
    const parts = {
      date: format(value, INPUT_FORMATS.date),
      time: format(value, INPUT_FORMATS.time),
      [mode]: form.get('value'),
    };
    onConfirm(parse(`${parts.date} ${parts.time}`, 'yyyy-MM-dd HH:mm', value));
  }

  return (
    <Modal transparent onRequestClose={onCancel}>
      <form className="system-dialog" action={submitValue}>
        <div>
          <label>
            {title}
            <input
              name="value"
              type={mode}
              required
              defaultValue={format(value, INPUT_FORMATS[mode])}
              max={mode === 'date' && maximumDate ? format(maximumDate, INPUT_FORMATS.date) : ''}
            />
          </label>
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
          <button type="submit">Done</button>
        </div>
      </form>
    </Modal>
  );
}
