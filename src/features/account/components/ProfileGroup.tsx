import ImageOff from 'lucide-react-native/icons/image-off';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';

import type { Account } from '@/features/session';
import { useDiaryMutation } from '@/lib/diary/hooks';
import { SettingsGroup, SettingsRow, Sheet, showErrorToast } from '@/shared/components';
import { accountStrings } from '@/shared/constants/strings/account';

import { pickAvatar, removeAvatar } from '../services/profile';
import { RenameForm } from './RenameForm';

const strings = accountStrings.profile;

export interface ProfileGroupProps {
  account: Account;
}

export function ProfileGroup({ account }: ProfileGroupProps): ReactElement {
  const [isRenaming, setIsRenaming] = useState(false);
  const pick = useDiaryMutation(pickAvatar);
  const remove = useDiaryMutation(removeAvatar);
  const hasAvatar = account.avatarUrl !== null;
  const stopRenaming = (): void => setIsRenaming(false);

  return (
    <>
      <SettingsGroup title={strings.title}>
        <SettingsRow icon={UserRound} label={strings.name} onPress={() => setIsRenaming(true)} />
        <SettingsRow
          icon={ImagePlus}
          label={hasAvatar ? strings.changePhoto : strings.addPhoto}
          isDisabled={pick.isPending}
          onPress={() => pick.mutate(undefined, { onError: showErrorToast })}
        />
        {hasAvatar && (
          <SettingsRow
            icon={ImageOff}
            label={strings.removePhoto}
            trailing={null}
            isDisabled={remove.isPending}
            onPress={() => remove.mutate(undefined, { onError: showErrorToast })}
          />
        )}
      </SettingsGroup>
      <Sheet isOpen={isRenaming} onClose={stopRenaming} title={strings.name}>
        <RenameForm initialName={account.displayName} onSaved={stopRenaming} />
      </Sheet>
    </>
  );
}
