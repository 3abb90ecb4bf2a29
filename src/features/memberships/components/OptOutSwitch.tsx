import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { SwitchRow, type SwitchRowProps } from '@/shared/components';
import { membershipStrings } from '@/shared/constants/strings/memberships';

const strings = membershipStrings.optOut;

export interface OptOutSwitchProps extends Pick<SwitchRowProps, 'value' | 'onChange'> {
  isTreePublic: boolean;
  isWaitingForNetwork?: boolean;
}

export function OptOutSwitch({
  isTreePublic,
  isWaitingForNetwork = false,
  ...switchProps
}: OptOutSwitchProps): ReactElement {
  const description = isTreePublic ? strings.publicTree : strings.privateTree;
  return (
    <SwitchRow
      {...switchProps}
      icon={EyeOff}
      label={strings.label}
      description={isWaitingForNetwork ? strings.queued : description}
    />
  );
}
