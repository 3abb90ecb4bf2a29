import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useDiaryQuery } from '@/lib/diary/hooks';
import { Banner } from '@/shared/components';
import { treeStrings } from '@/shared/constants/strings/trees';

import { findUnfinishedDraft } from '../services/unfinishedDraft';

const strings = treeStrings.draft;

export interface DraftBannerProps {
  style?: StyleProp<ViewStyle>;
}

/** Offers to finish a tree or a visit that was left unsaved. */
export function DraftBanner({ style }: DraftBannerProps): ReactElement | null {
  const { data: draft } = useDiaryQuery(['unfinishedDraft'], findUnfinishedDraft);
  if (!draft) {
    return null;
  }
  const { draftId, tree } = draft;

  function openDraft(): void {
    router.push(tree === null ? `/add/details?draftId=${draftId}` : `/tree/${tree.id}/revisit`);
  }

  return (
    <Banner
      tone="accent"
      icon={PencilLine}
      message={tree === null ? strings.newTree : strings.revisit(tree.name)}
      action={{ label: strings.finish, onPress: openDraft }}
      style={style}
    />
  );
}
