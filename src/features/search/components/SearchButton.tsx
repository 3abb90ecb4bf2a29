import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { IconButton } from '@/shared/components';
import { searchStrings } from '@/shared/constants/strings/search';

export function SearchButton(): ReactElement {
  return (
    <IconButton
      icon={Search}
      label={searchStrings.open}
      variant="paper"
      onPress={() => router.push('/search')}
    />
  );
}
