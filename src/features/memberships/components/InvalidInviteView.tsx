import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';

import { Screen, ScreenHeader, StateView } from '@/shared/components';
import { membershipStrings } from '@/shared/constants/strings/memberships';

const strings = membershipStrings.join;

export function InvalidInviteView(): ReactElement {
  return (
    <Screen layout="fixed" header={<ScreenHeader title={strings.title} leading="close" />}>
      <StateView
        icon={Unlink}
        title={strings.invalidTitle}
        message={strings.invalidMessage}
        action={{ label: strings.invalidAction, onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
