import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, type ReactNode, useState } from 'react';

import type { Diary } from '@/lib/diary';
import { useDiaryMutation } from '@/lib/diary/hooks';
import {
  Button,
  ConfirmSheet,
  LargeTitle,
  Screen,
  ScreenHeader,
  SettingsGroup,
  showToast,
  SwitchRow,
  Text,
} from '@/shared/components';
import { accountStrings } from '@/shared/constants/strings/account';

import { SignedInBoundary } from '../components/SignedInBoundary';
import { deleteAccount } from '../services/deleteAccount';

const strings = accountStrings.deletion;

export interface DeleteAccountScreenProps {
  /** The offer to hand over shared trees. */
  children?: ReactNode;
}

export function DeleteAccountScreen({ children }: DeleteAccountScreenProps): ReactElement {
  const [shouldKeepDiary, setShouldKeepDiary] = useState(true);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDiaryMutation(async (diary: Diary) => {
    await deleteAccount(diary, { shouldKeepDiary });
    showToast(strings.done);
  });

  return (
    <SignedInBoundary>
      {() => (
        <Screen
          header={<ScreenHeader fallbackHref="/settings" />}
          footer={
            <Button label={strings.label} variant="danger" onPress={() => setIsConfirming(true)} />
          }
        >
          <LargeTitle title={strings.label} />
          <Text color="textSecondary">{strings.message}</Text>
          {children}
          <SettingsGroup>
            <SwitchRow
              icon={Smartphone}
              label={strings.keepDiary}
              description={strings.keepDiaryDescription}
              value={shouldKeepDiary}
              isDisabled={deletion.isPending}
              onChange={setShouldKeepDiary}
            />
          </SettingsGroup>
          <ConfirmSheet
            isOpen={isConfirming}
            onClose={() => setIsConfirming(false)}
            title={strings.confirmTitle}
            message={shouldKeepDiary ? strings.confirmKeeping : strings.confirmErasing}
            confirmLabel={strings.confirm}
            isDestructive
            isLoading={deletion.isPending}
            error={deletion.error}
            onConfirm={() => deletion.mutate()}
          />
        </Screen>
      )}
    </SignedInBoundary>
  );
}
