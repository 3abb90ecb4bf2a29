import type { ReactElement } from 'react';

import type { SheetProps } from '@/shared/components';
import { membershipStrings } from '@/shared/constants/strings/memberships';

import { transferOwnership } from '../services/memberMutations';
import type { Member } from '../services/members';
import { RequestSheet } from './RequestSheet';

const strings = membershipStrings.transfer;

export interface TransferSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  treeId: string;
  keeper: Member;
}

export function TransferSheet({ treeId, keeper, ...sheetProps }: TransferSheetProps): ReactElement {
  return (
    <RequestSheet
      {...sheetProps}
      title={strings.title(keeper.name)}
      message={strings.message}
      confirmLabel={strings.confirm}
      successMessage={strings.done(keeper.name)}
      sendRequest={(diary) => transferOwnership(diary, { treeId, userId: keeper.userId })}
    />
  );
}
