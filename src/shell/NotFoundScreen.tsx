import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';

import { Screen, StateView } from '@/shared/components';
import { shellStrings } from '@/shared/constants/strings/shell';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen layout="fixed">
      <StateView
        icon={Signpost}
        title={shellStrings.notFoundTitle}
        message={shellStrings.notFoundMessage}
        action={{ label: shellStrings.goToDiary, onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
