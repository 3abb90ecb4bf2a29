import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { Icon, SettingsRow, type SettingsRowProps, Touchable } from '@/shared/components';

export interface RadioRowProps extends Pick<SettingsRowProps, 'label' | 'icon' | 'description'> {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={isSelected ? undefined : onSelect}>
      <SettingsRow
        {...rowProps}
        trailing={
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            color={isSelected ? 'primary' : 'borderStrong'}
            size={22}
          />
        }
      />
    </Touchable>
  );
}
