import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { StateView } from '@/shared/components';
import { treeStrings } from '@/shared/constants/strings/trees';

const strings = treeStrings.missing;

export function MissingTreeView(): ReactElement {
  return (
    <StateView
      icon={SearchX}
      title={strings.title}
      message={strings.message}
      action={{ label: strings.action, onPress: () => router.dismissTo('/trees') }}
    />
  );
}
