import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '@/features/session';
import { Screen, ScreenHeader, SegmentedControl } from '@/shared/components';
import { storyStrings } from '@/shared/constants/strings/stories';
import { spacing } from '@/shared/constants/theme';

import { BlockList } from '../components/BlockList';
import { FollowList } from '../components/FollowList';
import { SignedOutView } from '../components/SignedOutView';

const strings = storyStrings.follows;
const LIST_KINDS = ['trees', 'people', 'blocked'] as const;
const LIST_OPTIONS = LIST_KINDS.map((value) => ({ value, label: strings[value] }));

export function FollowsScreen(): ReactElement {
  const { token } = useSession();
  const [kind, setKind] = useState<(typeof LIST_KINDS)[number]>('trees');

  return (
    <Screen
      layout="fixed"
      header={<ScreenHeader title={strings.title} fallbackHref="/following" />}
    >
      {token === null ? (
        <SignedOutView />
      ) : (
        <>
          <View style={styles.control}>
            <SegmentedControl
              label={strings.tabs}
              options={LIST_OPTIONS}
              value={kind}
              onChange={setKind}
            />
          </View>
          {kind === 'blocked' ? <BlockList /> : <FollowList kind={kind} />}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
