import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '@/features/session';
import { setTreePrivacy } from '@/features/trees';
import type { Tree } from '@/lib/db';
import { useDiaryMutation } from '@/lib/diary/hooks';
import {
  Banner,
  Button,
  ConfirmSheet,
  Screen,
  SegmentedControl,
  SettingsGroup,
  showErrorToast,
  Text,
} from '@/shared/components';
import { storyStrings } from '@/shared/constants/strings/stories';
import { spacing } from '@/shared/constants/theme';

import type { SharePreview } from '../services/sharePreview';
import { RadioRow } from './RadioRow';
import { ShareHeader } from './ShareHeader';
import { SharePreviewCard } from './SharePreviewCard';
import { ShareStatus } from './ShareStatus';
import { StoryLinkActions } from './StoryLinkActions';

const strings = storyStrings.share;
const LOCATION_OPTIONS = [
  { label: strings.approximate, value: false },
  { label: strings.exact, value: true },
];

export interface PrivacyEditorProps {
  preview: SharePreview;
}

/** A change that shows less applies at once. One that shows more is confirmed first. */
export function PrivacyEditor({ preview }: PrivacyEditorProps): ReactElement {
  const { tree, isPending } = preview;
  const isGuest = useSession().account === null;
  const mutation = useDiaryMutation(setTreePrivacy);
  const [openSheet, setOpenSheet] = useState<'publish' | 'exact' | null>(null);
  const [shouldPublishExact, setShouldPublishExact] = useState(false);
  const isPublic = tree.privacy === 'public';
  const isPublished = isPublic && !isPending;
  const isExact = isPublic ? tree.exactLocation : shouldPublishExact;
  const locationDescription = isExact ? strings.exactDescription : strings.approximateDescription;
  const closeSheet = (): void => setOpenSheet(null);

  function savePrivacy(privacy: Tree['privacy'], exactLocation: boolean): void {
    closeSheet();
    setShouldPublishExact(exactLocation);
    mutation.mutate({ treeId: tree.id, privacy, exactLocation }, { onError: showErrorToast });
  }

  function startPublishing(): void {
    if (isGuest) {
      router.push('/sign-in');
    } else {
      setOpenSheet('publish');
    }
  }

  function chooseLocation(shouldBeExact: boolean): void {
    if (!isPublic) {
      setShouldPublishExact(shouldBeExact);
    } else if (shouldBeExact && !isExact) {
      setOpenSheet('exact');
    } else if (!shouldBeExact && isExact) {
      savePrivacy('public', false);
    }
  }

  return (
    <Screen
      header={<ShareHeader treeId={tree.id} isPublished={isPublished} />}
      footer={
        <>
          <ShareStatus preview={preview} />
          {isPublished && <StoryLinkActions tree={tree} />}
          {!isPublic && (
            <Button label={isGuest ? strings.signIn : strings.publish} onPress={startPublishing} />
          )}
        </>
      }
    >
      <SharePreviewCard preview={preview} isExact={isExact} />
      <SettingsGroup title={strings.audience}>
        <RadioRow
          label={strings.private}
          description={strings.privateDescription}
          icon={Lock}
          isSelected={!isPublic}
          onSelect={() => savePrivacy('private', false)}
        />
        <RadioRow
          label={strings.public}
          description={strings.publicDescription}
          icon={Globe}
          isSelected={isPublic}
          onSelect={startPublishing}
        />
      </SettingsGroup>
      <View style={styles.location}>
        <Text role="heading" variant="overline" color="textSecondary">
          {strings.location}
        </Text>
        <SegmentedControl
          label={strings.location}
          options={LOCATION_OPTIONS}
          value={isExact}
          onChange={chooseLocation}
        />
        <Text variant="caption" color="textSecondary">
          {locationDescription}
        </Text>
      </View>
      <ConfirmSheet
        title={strings.publishTitle}
        message={strings.publishMessage}
        confirmLabel={strings.publishConfirm}
        isOpen={openSheet === 'publish'}
        onConfirm={() => savePrivacy('public', isExact)}
        onClose={closeSheet}
      >
        <Banner tone={isExact ? 'accent' : 'neutral'} message={locationDescription} />
      </ConfirmSheet>
      <ConfirmSheet
        title={strings.exactTitle}
        message={strings.exactMessage}
        confirmLabel={strings.exactConfirm}
        isOpen={openSheet === 'exact'}
        onConfirm={() => savePrivacy('public', true)}
        onClose={closeSheet}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  location: { gap: spacing.sm },
});
