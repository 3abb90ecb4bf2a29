import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { LocalTimePicker } from '@/features/visits';
import { useNow } from '@/lib/platform/useNow';
import { SettingsGroup, SettingsRow } from '@/shared/components';
import { treeFormStrings } from '@/shared/constants/strings/treeForm';

import type { TreeFieldProps } from '../hooks/useTreeForm';
import { formatMonthDay, getMonthDay } from '../utils/memorialDates';
import { getRemembranceDay } from '../utils/treeFormValues';

const strings = treeFormStrings.memorial;

export function RemembranceDayField({ form }: TreeFieldProps): ReactElement {
  const memorial = useWatch({ control: form.control, name: 'memorial' });
  const currentYear = useNow().getFullYear();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const monthDay = getRemembranceDay(memorial);
  // The picker needs a year, and 29 February exists only in a leap year.
  const pickerYear = monthDay === '02-29' ? currentYear - (currentYear % 4) : currentYear;

  function changeMonthDay(newMonthDay: string | null): void {
    form.setValue('memorial.remembranceDay', newMonthDay, { shouldDirty: true });
  }

  return (
    <>
      <SettingsGroup footnote={strings.remembranceHint}>
        <SettingsRow
          icon={CalendarHeart}
          label={strings.remembranceDay}
          value={monthDay === null ? strings.notSet : formatMonthDay(monthDay)}
          onPress={() => setIsPickerOpen(true)}
        />
        {memorial.remembranceDay !== null && (
          <SettingsRow
            label={getMonthDay(memorial.diedDate) ? strings.useDayOfDeath : strings.removeDay}
            trailing={null}
            onPress={() => changeMonthDay(null)}
          />
        )}
      </SettingsGroup>
      {isPickerOpen && (
        <LocalTimePicker
          mode="date"
          title={strings.remembranceDay}
          value={monthDay && `${pickerYear}-${monthDay}`}
          isFutureAllowed
          onChange={(day) => changeMonthDay(getMonthDay(day))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
