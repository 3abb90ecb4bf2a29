import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useDiaryMutation } from '@/lib/diary/hooks';
import { Banner, Button, ConfirmSheet, Sheet, showErrorToast, Text } from '@/shared/components';
import { syncStrings } from '@/shared/constants/strings/sync';

import {
  type DetachedTree,
  discardDetachedTree,
  keepDetachedTree,
} from '../services/detachedTrees';

const strings = syncStrings.detached;

export interface DetachedTreeBannerProps extends DetachedTree {
  style?: StyleProp<ViewStyle>;
}

export function DetachedTreeBanner({
  tree,
  visitCount,
  style,
}: DetachedTreeBannerProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'choice' | 'discard' | null>(null);
  const keep = useDiaryMutation(keepDetachedTree);
  const discard = useDiaryMutation(discardDetachedTree);

  // Success unmounts this banner, and with it the callbacks of `mutate`.
  function keepTree(): void {
    keep
      .mutateAsync(tree.id)
      .then((treeId) => router.push(`/tree/${treeId}`))
      .catch(showErrorToast);
  }

  return (
    <>
      <Banner
        tone="accent"
        message={strings.banner(tree.name, visitCount)}
        action={{ label: strings.review, onPress: () => setOpenSheet('choice') }}
        style={style}
      />
      <Sheet
        isOpen={openSheet === 'choice'}
        onClose={() => setOpenSheet(null)}
        title={strings.title}
      >
        <Text color="textSecondary">{strings.message(tree.name, visitCount)}</Text>
        <Button label={strings.keep} isLoading={keep.isPending} onPress={keepTree} />
        <Button
          label={strings.discard}
          variant="secondary"
          isDisabled={keep.isPending}
          onPress={() => setOpenSheet('discard')}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={openSheet === 'discard'}
        onClose={() => setOpenSheet(null)}
        title={strings.discardTitle}
        message={strings.discardMessage}
        confirmLabel={strings.confirmDiscard}
        isDestructive
        isLoading={discard.isPending}
        error={discard.error}
        onConfirm={() => discard.mutate(tree.id)}
      />
    </>
  );
}
