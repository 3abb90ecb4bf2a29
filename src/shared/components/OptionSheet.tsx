import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import type { Option } from '../types/option';
import { Icon } from './Icon';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';
import { Sheet, type SheetProps } from './Sheet';
import { Touchable } from './Touchable';

export interface OptionSheetProps<Value> extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Chooses one of `options`, then closes. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <SettingsGroup>
        {options.map((option) => (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          >
            <SettingsRow
              label={option.label}
              trailing={option.value === value && <Icon icon={Check} color="primary" />}
            />
          </Touchable>
        ))}
      </SettingsGroup>
    </Sheet>
  );
}
