import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';

export interface SwitchRowProps extends Pick<
  SettingsRowProps,
  'label' | 'icon' | 'description' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, isDisabled, ...props }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <SettingsRow
      {...props}
      control={
        <Switch
          // `Switch` does not translate `aria-label` on a phone.
          accessibilityLabel={props.label}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          hitSlop={12}
          trackColor={{ false: colors.borderStrong, true: colors.success }}
          thumbColor={colors.onPhoto}
          ios_backgroundColor={colors.borderStrong}
        />
      }
    />
  );
}
