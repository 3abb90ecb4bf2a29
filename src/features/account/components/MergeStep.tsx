import Trees from 'lucide-react-native/icons/trees';
import type { ReactElement } from 'react';

import { Button, Text } from '@/shared/components';
import { accountStrings } from '@/shared/constants/strings/account';

import { SignInStep } from './SignInStep';

const strings = accountStrings.signIn.merge;

export interface MergeStepProps {
  email: string;
  treeCount: number;
  onAnswer: (shouldMerge: boolean) => void;
}

export function MergeStep({ email, treeCount, onAnswer }: MergeStepProps): ReactElement {
  return (
    <SignInStep
      icon={Trees}
      title={strings.title}
      message={strings.message(treeCount, email)}
      footer={
        <>
          <Button label={strings.accept} onPress={() => onAnswer(true)} />
          <Button label={strings.decline} variant="ghost" onPress={() => onAnswer(false)} />
        </>
      }
    >
      <Text variant="caption" color="textSecondary">
        {strings.declineHint}
      </Text>
    </SignInStep>
  );
}
