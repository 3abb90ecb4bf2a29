import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { usePermission } from '@/lib/platform/hooks';
import { Banner, showErrorToast } from '@/shared/components';
import { commonStrings } from '@/shared/constants/strings/common';
import { treeFormStrings } from '@/shared/constants/strings/treeForm';

const strings = treeFormStrings.reminder;

/** Shows while a reminder could not be delivered, with the way to allow it. */
export function NotificationNotice(): ReactElement | null {
  const { status, request, openSettings } = usePermission('notifications');
  if (status === 'requestable') {
    const action = { label: strings.allow, onPress: () => request().catch(showErrorToast) };
    return <Banner tone="accent" icon={Bell} message={strings.requestable} action={action} />;
  }
  if (status === 'denied') {
    const action = {
      label: commonStrings.openSettings,
      onPress: () => openSettings().catch(showErrorToast),
    };
    return <Banner tone="accent" icon={BellOff} message={strings.denied} action={action} />;
  }
  return null;
}
