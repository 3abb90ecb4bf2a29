import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PinPickerModal } from '@/features/map';
import { usePlatform } from '@/lib/platform/hooks';

import type { ImportGroup } from '../types';
import {
  type Destination,
  type GroupPatch,
  includeGroup,
  movePhotos,
  updateGroup,
} from '../utils/editGroups';
import { DestinationSheet } from './DestinationSheet';
import type { GroupPanel } from './GroupCard';
import { GroupMenu } from './GroupMenu';
import { GroupPhotos } from './GroupPhotos';

interface GroupPanelsProps {
  group: ImportGroup;
  groups: ImportGroup[];
  panel: GroupPanel | null;
  onPanelChange: (panel: GroupPanel | null) => void;
  onGroupsChange: (groups: ImportGroup[]) => void;
}

/** What edits one group, apart from its name, drawn over the review. */
export function GroupPanels({
  group,
  groups,
  panel,
  onPanelChange,
  onGroupsChange,
}: GroupPanelsProps): ReactElement {
  const { crypto } = usePlatform();

  function closePanel(): void {
    onPanelChange(null);
  }

  function patchGroup(patch: GroupPatch): void {
    onGroupsChange(updateGroup(groups, group.id, patch));
  }

  function moveGroupPhotos(photoIds: Set<string>, destination: Destination): void {
    onGroupsChange(
      movePhotos(groups, {
        groupId: group.id,
        photoIds,
        destination,
        newGroupId: crypto.createUuid(),
      }),
    );
  }

  return (
    <>
      <GroupMenu
        group={group}
        isOpen={panel === 'menu'}
        onClose={closePanel}
        onOpen={onPanelChange}
        onLeaveOut={() => patchGroup({ isLeftOut: true })}
        onInclude={() => onGroupsChange(includeGroup(groups, group))}
      />
      <DestinationSheet
        isOpen={panel === 'destination'}
        source={group}
        groups={groups}
        photoCount={group.photos.length}
        onSelect={(destination) =>
          moveGroupPhotos(new Set(group.photos.map(({ id }) => id)), destination)
        }
        onClose={closePanel}
      />
      <PinPickerModal
        isVisible={panel === 'pin'}
        initialCoordinates={group.location}
        onConfirm={(location) => {
          patchGroup({ location });
          closePanel();
        }}
        onCancel={closePanel}
      />
      {panel === 'photos' && (
        <View style={StyleSheet.absoluteFill}>
          <GroupPhotos
            group={group}
            groups={groups}
            onMove={moveGroupPhotos}
            onClose={closePanel}
          />
        </View>
      )}
    </>
  );
}
