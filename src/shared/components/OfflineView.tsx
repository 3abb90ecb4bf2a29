import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { commonStrings } from '@/shared/constants/strings/common';

import { StateView } from './StateView';

export interface OfflineViewProps {
  /** Says what needs a connection. */
  message: string;
}

export function OfflineView({ message }: OfflineViewProps): ReactElement {
  return <StateView icon={CloudOff} title={commonStrings.offlineTitle} message={message} />;
}
