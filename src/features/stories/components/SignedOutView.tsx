import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';

import { StateView } from '@/shared/components';
import { storyStrings } from '@/shared/constants/strings/stories';

const strings = storyStrings.feed;

export function SignedOutView(): ReactElement {
  return (
    <StateView
      icon={Heart}
      title={strings.signedOutTitle}
      message={strings.signedOutMessage}
      action={{ label: strings.signIn, onPress: () => router.push('/sign-in') }}
    />
  );
}
