import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { StateView } from '@/shared/components';
import { visitStrings } from '@/shared/constants/strings/visits';
import { useGoBack } from '@/shared/hooks/useGoBack';

export function MissingVisitView(): ReactElement {
  const goBack = useGoBack('/trees');
  return (
    <StateView
      icon={SearchX}
      title={visitStrings.missing.title}
      message={visitStrings.missing.message}
      action={{ label: visitStrings.goBack, onPress: goBack }}
    />
  );
}
