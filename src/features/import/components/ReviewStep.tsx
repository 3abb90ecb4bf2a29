import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ConfirmSheet, Screen, ScreenHeader } from '@/shared/components';
import { importStrings } from '@/shared/constants/strings/import';
import { spacing } from '@/shared/constants/theme';

import { useBackInterception } from '../hooks/useBackInterception';
import type { ImportGroup, SkippedPhotos } from '../types';
import { getGroupStatus } from '../utils/describeGroup';
import { listIncludedPhotos, updateGroup } from '../utils/editGroups';
import { GroupCard, type GroupPanel } from './GroupCard';
import { GroupPanels } from './GroupPanels';
import { RenameSheet } from './RenameSheet';
import { ReviewHeader } from './ReviewHeader';

const { review: strings } = importStrings;

interface ReviewStepProps {
  proposedGroups: ImportGroup[];
  skipped: SkippedPhotos;
  onSave: (groups: ImportGroup[]) => void;
  onCancel: () => void;
}

export function ReviewStep({
  proposedGroups,
  skipped,
  onSave,
  onCancel,
}: ReviewStepProps): ReactElement {
  const [groups, setGroups] = useState(proposedGroups);
  const [activeGroupId, setActiveGroupId] = useState<string | null>(null);
  const [panel, setPanel] = useState<GroupPanel | null>(null);
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const activeGroup = groups.find(({ id }) => id === activeGroupId);
  const nextUnnamedGroup = groups
    .slice(groups.findIndex(({ id }) => id === activeGroupId) + 1)
    .find((group) => getGroupStatus(group) === 'new' && group.name === '');
  const photoCount = listIncludedPhotos(groups).length;

  function openPanel(group: ImportGroup, nextPanel: GroupPanel): void {
    setActiveGroupId(group.id);
    setPanel(nextPanel);
  }

  function goBack(): void {
    if (panel !== null) {
      setPanel(null);
    } else if (groups === proposedGroups) {
      onCancel();
    } else {
      setIsConfirmingCancel(true);
    }
  }

  function saveGroups(): void {
    const groupWithoutPin = groups.find((group) => getGroupStatus(group) === 'needsPin');
    if (groupWithoutPin === undefined) {
      onSave(groups);
    } else {
      openPanel(groupWithoutPin, 'menu');
    }
  }

  useBackInterception(goBack);

  return (
    <View style={styles.fill}>
      <View aria-hidden={panel === 'photos'} style={styles.fill}>
        <Screen
          layout="fixed"
          header={
            <ScreenHeader leading="close" title={importStrings.title} onLeadingPress={goBack} />
          }
          footer={
            <Button
              label={importStrings.addPhotos(photoCount)}
              isDisabled={photoCount === 0}
              onPress={saveGroups}
            />
          }
        >
          <FlashList
            data={groups}
            keyExtractor={(group) => group.id}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.list}
            ListHeaderComponent={<ReviewHeader groups={groups} skipped={skipped} />}
            renderItem={({ item }) => (
              <GroupCard group={item} onOpen={(next) => openPanel(item, next)} />
            )}
          />
        </Screen>
      </View>
      {activeGroup && (
        <GroupPanels
          key={activeGroup.id}
          group={activeGroup}
          groups={groups}
          panel={panel}
          onPanelChange={setPanel}
          onGroupsChange={setGroups}
        />
      )}
      {activeGroup && (
        <RenameSheet
          isOpen={panel === 'rename'}
          group={activeGroup}
          onRename={(name) => setGroups(updateGroup(groups, activeGroup.id, { name }))}
          onNext={nextUnnamedGroup && (() => setActiveGroupId(nextUnnamedGroup.id))}
          onClose={() => setPanel(null)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirmingCancel}
        title={strings.discardTitle}
        message={strings.discardMessage}
        confirmLabel={strings.discard}
        cancelLabel={strings.keepReviewing}
        isDestructive
        onConfirm={onCancel}
        onClose={() => setIsConfirmingCancel(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
});
