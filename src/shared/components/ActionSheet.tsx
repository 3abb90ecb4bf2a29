import type { ReactElement } from 'react';

import { SettingsGroup } from './SettingsGroup';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction extends Pick<
  SettingsRowProps,
  'label' | 'icon' | 'description' | 'isDestructive'
> {
  onPress: () => void;
}

export interface ActionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  actions: SheetAction[];
}

/** A menu. Choosing an action calls `onClose`, then the action's `onPress`. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <SettingsGroup>
        {actions.map((action) => (
          <SettingsRow
            key={action.label}
            {...action}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </SettingsGroup>
    </Sheet>
  );
}
