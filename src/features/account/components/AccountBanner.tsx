import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { SyncBanner } from '@/features/sync';
import { useDiaryQuery } from '@/lib/diary/hooks';
import { Banner } from '@/shared/components';
import { accountStrings } from '@/shared/constants/strings/account';
import { commonStrings } from '@/shared/constants/strings/common';
import { getErrorMessage } from '@/shared/utils/errors';

import { useDiaryHandover } from '../hooks/useDiaryHandover';
import { isGuestMergeScheduled } from '../services/diaryHandover';

export interface AccountBannerProps {
  style?: StyleProp<ViewStyle>;
}

/** The state of a guest merge, or otherwise whatever sync has to tell. */
export function AccountBanner({ style }: AccountBannerProps): ReactElement {
  const { isRunning, error, retry } = useDiaryHandover();
  const isMergeScheduled = useDiaryQuery(['isGuestMergeScheduled'], isGuestMergeScheduled).data;

  if (isMergeScheduled && isRunning) {
    return <Banner message={accountStrings.merging} style={style} />;
  }
  if (isMergeScheduled && error !== null) {
    return (
      <Banner
        tone="danger"
        message={accountStrings.mergeFailed(getErrorMessage(error))}
        action={{ label: commonStrings.tryAgain, onPress: retry }}
        style={style}
      />
    );
  }
  return <SyncBanner style={style} />;
}
